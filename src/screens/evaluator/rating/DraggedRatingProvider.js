import {createContext, useState} from 'react';

/** The `{facetId, value}` of the slider being dragged, or null. */
export const DraggedRatingContext = createContext(null);
export const SetDraggedRatingContext = createContext(null);

/** Passes a dragged value to the live score without rendering the form or changing the store. */
export function DraggedRatingProvider({children}) {
  const [draggedRating, setDraggedRating] = useState(null);
  return (
    <SetDraggedRatingContext value={setDraggedRating}>
      <DraggedRatingContext value={draggedRating}>{children}</DraggedRatingContext>
    </SetDraggedRatingContext>
  );
}
