import { createNavigationContainerRef, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AccessibilityInfo, Dimensions } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { CookingScreen } from '@/screens/recipe/CookingScreen';
import { TickMark } from '@/screens/recipe/TickMark';
import { TextSizeSection } from '@/screens/settings/TextSizeSection';
import { TimersScreen } from '@/screens/timers/TimersScreen';
import { premiumEvaluated } from '@/store/entitlement/slice';
import { readOneThroughGate } from '@/store/library/read';
import { saveEdit } from '@/store/library/write';
import { themes } from '@/styles/themes';
import { openTestStore } from '../../../support/testStore';

jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => undefined),
  deactivateKeepAwake: jest.fn(async () => undefined),
}));
jest.mock('@/screens/recipe/TickMark', () => ({
  TickMark: jest.fn(jest.requireActual('@/screens/recipe/TickMark').TickMark),
}));

const Stack = createNativeStackNavigator<any, any>();
const navigation = createNavigationContainerRef<any>();
const Blank = () => null;
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const setWindow = window =>
  Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1, ...window } });

beforeEach(() => {
  setWindow({});
  jest.clearAllMocks();
});

async function openRecipe({ newerRecipes = 0 } = {}) {
  const app = await openTestStore();
  const id = await app.add({
    ingredients: ['2 cups barley', '1 leek'],
    steps: ['Rinse.', 'Simmer 40 minutes.'],
  });
  for (let count = 0; count < newerRecipes; count++) await app.add({});
  render(
    <Provider store={app.store}>
      <PaperProvider theme={themes.light}>
        <NavigationContainer ref={navigation}>
          <Stack.Navigator id={undefined}>
            <Stack.Screen name="Home" component={TextSizeSection} />
            <Stack.Screen name="Recipe" component={CookingScreen} />
            <Stack.Screen name="Timers" component={TimersScreen} />
            <Stack.Screen name="Edit" component={Blank} />
            <Stack.Screen name="Premium" component={Blank} />
          </Stack.Navigator>
        </NavigationContainer>
      </PaperProvider>
    </Provider>,
  );
  await act(async () => navigation.navigate('Recipe', { id }));
  await screen.findByText('Rinse.');
  const endPremium = () => act(async () => app.dispatch(premiumEvaluated(false)));
  return { ...app, id, endPremium };
}

test('the screen is held awake until the recipe is closed', async () => {
  await openRecipe();
  const [[tag]] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  await act(async () => navigation.goBack());
  await waitFor(() => expect(deactivateKeepAwake).toHaveBeenCalledWith(tag));
});

test('the text size multiplies the system’s font scale, in boxes and columns too', async () => {
  setWindow({ width: 1024, fontScale: 1.5 });
  await openRecipe();
  const panes = () => screen.UNSAFE_getAllByType('RCTScrollView' as any).length;
  expect(panes()).toBe(2);
  for (let count = 0; count < 10; count++) press('button', 'Larger text');

  // The system applies its own scale to type, as long as the text allows it.
  expect(screen.getByText('Rinse.')).toHaveStyle({ fontSize: 36, lineHeight: 54 });
  expect(screen.getByText('Rinse.').props.allowFontScaling).not.toBe(false);
  expect(screen.getByRole('button', { name: 'Start timer, 40 min' })).toHaveStyle({
    minHeight: 40 * 2 * 1.5,
  });
  expect(panes()).toBe(1);
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Text size 200%');
});

test('a pinch and the Settings slider change the one stored size', async () => {
  const { services } = await openRecipe();
  act(() =>
    fireGestureHandler(getByGestureTestId('pinch-text'), [{ scale: 1 }, { scale: 1.2 }, { scale: 1.52 }]),
  );
  expect(services.preferences.values.get('settings.textScale')).toBe(1.5);
  await act(async () => navigation.goBack());
  const slider = screen.getByLabelText('Recipe text size');
  expect(slider.props.value).toBe(150);
  fireEvent(slider, 'valueChange', 110);
  expect(services.preferences.values.get('settings.textScale')).toBe(1.1);
});

test('a tick renders only its own row again, and outlasts an edit', async () => {
  const { id, dispatch } = await openRecipe();
  jest.mocked(TickMark).mockClear();
  press('checkbox', '1 leek');
  expect(TickMark).toHaveBeenCalledTimes(1);

  await act(async () => navigation.navigate('Edit', { id }));
  const { recipe } = await dispatch(readOneThroughGate(id, 'edit'));
  await act(() =>
    dispatch(saveEdit(recipe, { ...recipe, title: 'Broth', ingredients: recipe.ingredients.slice(1) })),
  );
  await act(async () => navigation.goBack());
  await screen.findByText('Broth');
  expect(screen.getByRole('checkbox', { name: '1 leek' })).toBeChecked();
});

test('when premium ends, the open recipe stays as it is, without tools, rating, editing or sharing', async () => {
  const { id, endPremium, getState } = await openRecipe({ newerRecipes: 40 });
  press('button', '×2');
  expect(screen.getByText('4 cups barley')).toBeOnTheScreen();
  await endPremium();
  expect(screen.getByText('4 cups barley')).toBeOnTheScreen();
  expect(screen.getByText(/stay ×2 until you close/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /×2|Start timer/ })).toBeNull();

  for (const [role, name] of [
    ['radio', '3 stars'],
    ['button', 'Edit'],
    ['button', 'Share'],
  ]) {
    await act(async () => press(role, name));
    expect(navigation.getCurrentRoute()).toMatchObject({ name: 'Premium', params: { recipeId: id } });
    await act(async () => navigation.goBack());
  }
  expect(getState().library.recipes[id].rating).toBe(0);

  await act(async () => navigation.goBack());
  await act(async () => navigation.navigate('Recipe', { id }));
  await waitFor(() => expect(navigation.getCurrentRoute().name).toBe('Premium'));
  expect(screen.queryByText('Rinse.', { includeHiddenElements: true })).toBeNull();
});

test('a timer link starts one timer with premium, and leads to Premium without', async () => {
  const { endPremium, getState } = await openRecipe();
  await act(async () => navigation.navigate('Timers', { minutes: '1,5' }));
  expect(getState().timers.list).toMatchObject([{ durationSec: 90, label: 'Kitchen timer' }]);
  await endPremium();
  await act(async () => navigation.navigate('Timers', { minutes: '5' }));
  expect(navigation.getCurrentRoute().name).toBe('Premium');
  expect(getState().timers.list).toHaveLength(1);
});
