import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Image, PixelRatio, StyleSheet, Text, type TextStyle, View } from 'react-native';
import type { Sheet } from '@/core/sharing/sheet';
import { serif } from '@/styles/fonts';
import { themes } from '@/styles/themes';

const WIDTH_PIXELS = 1080;
/** Browsers and phones refuse to draw much more. */
const TALLEST_PIXELS = 15_000;

const { colors } = themes.light;

/** Measures are the picture's pixels, so that it comes out the same on any screen. */
const px = (pixels: number): number => pixels / PixelRatio.get();

const type = (size: number, style?: TextStyle): TextStyle => ({
  ...serif.regular,
  color: colors.onSurface,
  fontSize: px(size),
  lineHeight: px(size * 1.4),
  ...style,
});

function Words({ style, children }: { style: TextStyle; children: string }): ReactElement {
  // Lora sets "1 1/2" so tightly that it reads as "11/2".
  return (
    <Text allowFontScaling={false} style={style}>
      {children.replace(/(\d) (?=\d{1,2}\/\d)/g, '$1\u2002')}
    </Text>
  );
}

interface Props {
  sheet: Sheet;
  /** Called once, when the card can be captured; with null when it is too tall for that. */
  onDrawn(card: View | null): void;
}

/** A recipe as one picture, drawn off screen and always in the light theme. */
export function ImageCard({ sheet, onDrawn }: Props): ReactElement {
  const { title, facts, lists, notes, sourceUrl, photoUri } = sheet;
  const card = useRef<View>(null);
  const [isTooTall, setIsTooTall] = useState<boolean | null>(null);
  const [awaitsPhoto, setAwaitsPhoto] = useState(photoUri !== null);
  const isDrawn = isTooTall !== null && !awaitsPhoto;
  const report = useEffectEvent(() => onDrawn(isTooTall ? null : card.current));
  useEffect(() => {
    if (isDrawn) report();
  }, [isDrawn]);

  const heading = type(42, { ...serif.semibold, color: colors.primary, marginTop: px(24) });
  // Without lines, the picture is the recipe, and is not cropped.
  const isPictureOnly = lists.length === 0;
  return (
    <View aria-hidden style={styles.offScreen}>
      <View
        ref={card}
        collapsable={false}
        onLayout={({ nativeEvent }) => setIsTooTall(nativeEvent.layout.height > px(TALLEST_PIXELS))}
        style={{ width: px(WIDTH_PIXELS), backgroundColor: colors.background }}
      >
        {photoUri && (
          <Image
            source={{ uri: photoUri }}
            resizeMode={isPictureOnly ? 'contain' : 'cover'}
            fadeDuration={0}
            onLoadEnd={() => setAwaitsPhoto(false)}
            style={{ height: px(isPictureOnly ? 1300 : 600) }}
          />
        )}
        <View
          style={{
            gap: px(8),
            paddingHorizontal: px(64),
            paddingVertical: px(48),
            backgroundColor: colors.primaryContainer,
          }}
        >
          <Words style={type(64, { ...serif.semibold, lineHeight: px(78) })}>{title}</Words>
          {facts !== '' && <Words style={type(32)}>{facts}</Words>}
        </View>
        <View style={{ gap: px(12), padding: px(64), paddingTop: px(24) }}>
          {lists.flatMap(({ kind, title: listTitle, lines }) => [
            <Words key={kind} style={heading}>
              {listTitle}
            </Words>,
            ...lines.map(({ marker, text }, index) => (
              <View key={kind + index} style={styles.line}>
                {marker && (
                  <Words
                    style={type(32, {
                      ...serif.semibold,
                      color: colors.secondary,
                      minWidth: px(kind === 'steps' ? 60 : 36),
                    })}
                  >
                    {marker}
                  </Words>
                )}
                <Words style={type(32, { flex: 1, ...(!marker && serif.semibold) })}>{text}</Words>
              </View>
            )),
          ])}
          {notes && <Words style={heading}>{notes.title}</Words>}
          {notes && <Words style={type(32)}>{notes.text}</Words>}
          {sourceUrl && (
            <Words style={type(26, { color: colors.onSurfaceVariant, marginTop: px(24) })}>{sourceUrl}</Words>
          )}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  offScreen: { position: 'absolute', top: 0, left: -10_000 },
  line: { flexDirection: 'row' },
});
