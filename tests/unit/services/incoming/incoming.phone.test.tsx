import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, renderAsync, screen } from '@testing-library/react-native';
import { Platform, Text } from 'react-native';
import { linking } from '@/navigation/linking';
import { useIncoming } from '@/navigation/useIncoming';

/** The native halves of expo-linking and expo-share-intent, as their Swift and Kotlin behave. */
const mockPhone: any = {};
const mockListen = name => (_event, listener) => {
  mockPhone[name] = listener;
  return { remove: () => delete mockPhone[name] };
};

jest.mock('expo-linking', () => ({
  createURL: path => `recipelibrary://${path}`,
  getLinkingURL: () => mockPhone.launchUrl ?? null,
  clearInitialURL: () => delete mockPhone.launchUrl,
  addEventListener: (...given) => mockListen('onUrl')(...given),
}));
jest.mock('expo-share-intent/build/ExpoShareIntentModule', () => ({
  __esModule: true,
  default: {
    addListener: (...given) => mockListen('onShare')(...given),
    getShareIntent: async () => mockPhone.stored && mockPhone.onShare({ value: mockPhone.stored }),
    clearShareIntent: key => key === 'recipelibraryShareKey' && delete mockPhone.stored,
  },
}));

const Stack = createNativeStackNavigator();
const Shown = ({ route }) => <Text>{[route.name, ...Object.values(route.params ?? {})].join(' ')}</Text>;

function Phone() {
  const { ref, onReady } = useIncoming();
  return (
    <NavigationContainer ref={ref} onReady={onReady} linking={linking}>
      <Stack.Navigator>
        {Object.keys(linking.config.screens).map(name => (
          <Stack.Screen key={name} name={name} component={Shown} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

async function start(state = {}) {
  Object.assign(mockPhone, { launchUrl: null, stored: null }, state);
  await renderAsync(<Phone />);
}

const NOTICE = 'recipelibrary://dataUrl=recipelibraryShareKey#weburl';
const PAGE = 'https://cook.example/plum?id=4&v=2';
const sharedPage = JSON.stringify({ weburls: [{ url: PAGE, meta: '{}' }], type: 'weburl' });
const screenCount = name =>
  screen.queryAllByText(new RegExp(`^${name}`), { includeHiddenElements: true }).length;

afterEach(() => jest.restoreAllMocks());

test('iOS: a share starts the app, once', async () => {
  await start({ launchUrl: NOTICE, stored: sharedPage });
  expect(screen.getByText(`Shared ${PAGE}`)).toBeTruthy();
  await act(async () => mockPhone.onUrl({ url: NOTICE }));
  expect([screenCount('Shared'), screenCount('NotFound')]).toEqual([1, 0]);
});

test('iOS: each share reaches the running app, although their links are the same', async () => {
  await start();
  for (const text of ['2 eggs', '3 plums']) {
    mockPhone.stored = JSON.stringify({ text, type: 'text' });
    await act(async () => mockPhone.onUrl({ url: NOTICE }));
    expect(screen.getByText(`Shared ${text}`)).toBeTruthy();
  }
});

test('Android: a share starts the app, and another reaches it', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  await start({ stored: { text: PAGE, type: 'text' } });
  expect(screen.getByText(`Shared ${PAGE}`)).toBeTruthy();
  await act(async () => mockPhone.onShare({ value: { text: '2 eggs', type: 'text' } }));
  expect(screen.getByText('Shared 2 eggs')).toBeTruthy();
});

test('"open with" leads to the file import, at a start and later', async () => {
  await start({ launchUrl: 'file:///Inbox/My%20soups.recipehog.json' });
  expect(screen.getByText('FileImport file:///Inbox/My%20soups.recipehog.json')).toBeTruthy();
  await act(async () => mockPhone.onUrl({ url: 'content://mail.example/7' }));
  expect(screen.getByText('FileImport content://mail.example/7')).toBeTruthy();
});

test("an assistant's link starts the app, and is not followed again at the next start", async () => {
  await start({ launchUrl: 'recipelibrary://timers?minutes=5' });
  expect(screen.getByText('Timers 5')).toBeTruthy();
  expect(linking.getInitialURL()).toBeNull();
});
