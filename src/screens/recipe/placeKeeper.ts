import { createContext } from 'react';
import { Platform, type ScrollView, type View } from 'react-native';
import { findPlace, type LineBox, offsetOfPlace, type ReadingPlace } from '@/core/readingPlace';

/** Where the cook was in each pane, latest first. Panes share it, because lines move between them. */
export type RecentPlaces = { pane: string; place: ReadingPlace | null }[];

export const PlaceKeeperContext = createContext<PlaceKeeper | null>(null);

function boxOf(id: string, view: View, contentTop: number): LineBox {
  const { top, height } = view.getBoundingClientRect();
  return { id, top: top - contentTop, height };
}

/** Holds the line being read in place while its pane is laid out anew. */
export class PlaceKeeper {
  private readonly lines = new Map<string, View>();
  private scroller: ScrollView | null = null;
  private content: View | null = null;
  private boxes: LineBox[] | null = null;
  private offset = 0;
  private width = 0;
  private height = 0;
  private isSettling = false;

  constructor(
    private readonly pane: string,
    private readonly recent: RecentPlaces,
  ) {}

  setScroller(scroller: ScrollView | null): void {
    this.scroller = scroller;
  }

  setContent(content: View | null): void {
    this.content = content;
  }

  setLine(id: string, view: View | null): void {
    if (view) this.lines.set(id, view);
    else this.lines.delete(id);
    this.boxes = null;
  }

  scrolledTo(offset: number): void {
    // A new layout, or another screen on top, moves the scroll position too, and that is not the cook reading on.
    const isLayout = this.isSettling || this.width === 0 || this.hasNewWidth();
    if (isLayout || Math.abs(offset - this.offset) < 1) return;
    this.offset = offset;
    this.remember(null);
  }

  remember(tickedId: string | null): void {
    const place = findPlace(this.measure(), { offset: this.offset, height: this.frame().height }, tickedId);
    const others = this.recent.filter(({ pane }) => pane !== this.pane);
    this.recent.splice(0, Infinity, { pane: this.pane, place }, ...others);
  }

  /** Call it as soon as a new text size or width has been rendered. */
  layoutChanged(): void {
    // A phone sizes its scroll view a moment later, and until then cuts a longer offset short.
    this.isSettling = this.restore() && Platform.OS !== 'web';
  }

  contentResized(): void {
    this.boxes = null;
    if (this.isSettling || this.hasNewWidth()) this.restore();
    this.isSettling = false;
  }

  private frame(): { width: number; height: number } {
    return this.scroller?.getNativeScrollRef()?.getBoundingClientRect() ?? { width: 0, height: 0 };
  }

  private hasNewWidth(): boolean {
    return Math.abs(this.frame().width - this.width) >= 1;
  }

  private measure(): LineBox[] {
    if (!this.content || this.frame().height === 0) return [];
    const content = this.content.getBoundingClientRect();
    if (content.height !== this.height) this.boxes = null;
    this.height = content.height;
    return (this.boxes ??= [...this.lines]
      .map(([id, view]) => boxOf(id, view, content.top))
      .sort((a, b) => a.top - b.top));
  }

  /** Whether it had to scroll. */
  private restore(): boolean {
    const frame = this.frame();
    this.width = frame.width;
    this.boxes = null;
    const latest = this.recent.find(
      ({ pane, place }) => pane === this.pane || (place && this.lines.has(place.id)),
    );
    // A screen that another one covers has no size on web.
    if (!latest || !this.content || frame.height === 0) return false;
    const { place } = latest;
    const content = this.content.getBoundingClientRect();
    const view = place && this.lines.get(place.id);
    const wanted = view ? offsetOfPlace(place, boxOf(place.id, view, content.top), frame.height) : 0;
    this.offset = Math.round(Math.max(0, Math.min(wanted, content.height - frame.height)));
    this.scroller?.scrollTo({ y: this.offset, animated: false });
    return this.offset > 0;
  }
}
