import { useState } from 'react';
import { useSelector } from 'react-redux';
import { createRoutePath } from '../../domain/routeGeometry';
import { selectRouteNotes, selectSavedRoute } from '../../store/savedRoutes';
import { NoteSheet } from './NoteSheet';

/** Returns the notes of route and the functions that open their editor. Render `noteSheet`. */
export function useRouteNotes(route) {
  const routeId = useSelector(state => selectSavedRoute(state, route)?.id);
  const notes = useSelector(state => selectRouteNotes(state, routeId));
  const [editedNote, editNote] = useState(null);

  function addNoteAt({ lat, lng }) {
    editNote({ lat, lng, offsetM: createRoutePath(route).findNearestOffsetM({ lat, lng }) });
  }

  return {
    notes,
    editNote,
    addNoteAt,
    noteSheet: editedNote ? (
      <NoteSheet
        route={route}
        note={editedNote}
        isRouteSaved={Boolean(routeId)}
        onClose={() => editNote(null)}
      />
    ) : null,
  };
}
