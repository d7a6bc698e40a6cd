import { PlaceKeeper } from '@/screens/recipe/placeKeeper';

/** A phone's scroll view over twelve equal steps. `laidOut` is the size that its native side has caught up to. */
function phonePane() {
  const pane = { lineHeight: 100, laidOut: 100, width: 320, offset: 0 };
  const keeper = new PlaceKeeper('first', []);
  const view = (rect): any => ({ getBoundingClientRect: rect });
  const scrollTo = ({ y }) => {
    pane.offset = Math.min(y, 12 * pane.laidOut - 500);
  };
  keeper.setScroller({
    scrollTo,
    getNativeScrollRef: () => view(() => ({ width: pane.width, height: 500 })),
  } as any);
  keeper.setContent(view(() => ({ top: -pane.offset, height: 12 * pane.lineHeight })));
  for (let index = 0; index < 12; index++) {
    keeper.setLine(
      `${index + 1}`,
      view(() => ({ top: index * pane.lineHeight - pane.offset, height: pane.lineHeight })),
    );
  }
  keeper.layoutChanged();
  scrollTo({ y: 420 });
  keeper.scrolledTo(pane.offset);
  const catchUp = () => {
    keeper.scrolledTo(pane.offset);
    pane.laidOut = pane.lineHeight;
    keeper.contentResized();
    keeper.scrolledTo(pane.offset);
  };
  return { pane, keeper, catchUp, topOfStep7: () => 6 * pane.lineHeight - pane.offset };
}

test('the place outlasts a scroll view that grows a moment after its text, and returns with the old size', () => {
  const { pane, keeper, catchUp, topOfStep7 } = phonePane();
  for (const [lineHeight, top] of [
    [400, 100],
    [100, 180],
  ]) {
    pane.lineHeight = lineHeight;
    keeper.layoutChanged();
    catchUp();
    expect(topOfStep7()).toBe(top);
  }
});

test('the scrolling that turning the device causes is not taken for reading on', () => {
  const { pane, keeper, catchUp, topOfStep7 } = phonePane();
  Object.assign(pane, { width: 600, lineHeight: 90, offset: 30 });
  keeper.scrolledTo(pane.offset);
  catchUp();
  expect(topOfStep7()).toBe(180);
});

test('a late scroll event from a covered screen does not lose the place', () => {
  const { pane, keeper, catchUp, topOfStep7 } = phonePane();
  Object.assign(pane, { width: 0, offset: 0 });
  keeper.contentResized();
  keeper.scrolledTo(0);
  pane.width = 320;
  catchUp();
  expect(topOfStep7()).toBe(180);
});
