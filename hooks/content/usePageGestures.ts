import { useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

import {
  confine,
  panBy,
  WHOLE_PAGE,
  zoomTo,
  type Layout,
  type Point,
  type Viewport,
} from '@/src/content/viewport';

const DOUBLE_TAP_SCALE = 2.5;
const DOUBLE_TAP_SLOP = 24;
const SWIPE_DISTANCE = 60;

/** Pinch, drag and double tap on one page. While all of the page shows, a swipe turns it. */
export function usePageGestures(layout: Layout, onTurn: (by: 1 | -1) => void) {
  const [asked, setAsked] = useState(WHOLE_PAGE);
  // Confined on reading too, since turning the phone changes the frame under it.
  const viewport = confine(asked, layout);
  const change = (next: (view: Viewport) => Viewport) =>
    setAsked((view) => next(confine(view, layout)));

  const zoom = (scaleFrom: (scale: number) => number, focus?: Point) =>
    change((view) => zoomTo(view, scaleFrom(view.scale), layout, focus));
  const pan = (by: Point) => change((view) => panBy(view, by, layout));

  const gesture = Gesture.Simultaneous(
    Gesture.Pinch()
      .withTestId('notation-pinch')
      .runOnJS(true)
      .onChange(({ scaleChange, focalX, focalY }) =>
        zoom((scale) => scale * scaleChange, { x: focalX, y: focalY }),
      ),
    Gesture.Pan()
      .withTestId('notation-pan')
      .runOnJS(true)
      // Otherwise Android follows the last finger alone, and a pinch drags the page.
      .averageTouches(true)
      .enableTrackpadTwoFingerGesture(true)
      .onChange(({ changeX, changeY }) => pan({ x: changeX, y: changeY })),
    Gesture.Pan()
      .runOnJS(true)
      .maxPointers(1)
      .onEnd(({ translationX, translationY }, wasCompleted) => {
        const isSwipe = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, Math.abs(translationY));
        if (wasCompleted && isSwipe && viewport.scale === WHOLE_PAGE.scale) {
          onTurn(translationX < 0 ? 1 : -1);
        }
      }),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(DOUBLE_TAP_SLOP)
      .onStart(({ x, y }) =>
        zoom((scale) => (scale > WHOLE_PAGE.scale ? WHOLE_PAGE.scale : DOUBLE_TAP_SCALE), { x, y }),
      ),
  );

  const showTopLeft = () => setAsked(({ scale }) => ({ scale, x: Infinity, y: Infinity }));

  return { viewport, gesture, zoom, pan, showTopLeft };
}
