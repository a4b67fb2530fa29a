import { useNavigation } from '@react-navigation/native';
import Scan from 'lucide-react-native/icons/scan';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton';
import { buildLongestStretchRow, buildPreviewRows } from '../../domain/previewRows';
import { createRoutePath } from '../../domain/routeGeometry';
import { selectSavedRoute } from '../../store/savedRoutes';
import { useTheme } from '../../theme';
import { RouteMap } from '../Routes/Map/RouteMap';
import { MapScreen } from '../Routes/MapScreen';
import { RouteMenuButton } from '../Routes/RouteMenuButton';
import { useRouteFooter } from '../Routes/useRouteFooter';
import { useRouteNotes } from '../Routes/useRouteNotes';
import { LongestStretchCard } from './LongestStretchCard';
import { PreviewHeader } from './PreviewHeader';
import { PreviewLinks } from './PreviewLinks';
import { PreviewRow } from './PreviewRow';
import { RowActions } from './RowActions';
import { useRowFilter } from './useRowFilter';
import { useScrollToRow } from './useScrollToRow';

// The step's screen lies under its practice routes and this preview.
const DEPTH_ABOVE_STEP = 2;

export function RoutePreview({ route, step }) {
  const { t } = useTranslation('routes');
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const savedRoute = useSelector(state => selectSavedRoute(state, route));
  const { notes, editNote, addNoteAt, noteSheet } = useRouteNotes(route);
  const path = useMemo(() => createRoutePath(route), [route]);
  const rows = useMemo(() => buildPreviewRows(route, notes), [route, notes]);
  const longestStretch = useMemo(() => buildLongestStretchRow(route), [route]);
  const { visibleRows, filterChips } = useRowFilter(rows);
  const [selectedRowId, setSelectedRowId] = useState(null);
  const selectedRow = [longestStretch, ...rows].find(row => row?.id === selectedRowId);
  const scrollProps = useScrollToRow(visibleRows.indexOf(selectedRow));
  const { footer, footerSheets } = useRouteFooter({
    route,
    step,
    onAttached: () => navigation.pop(DEPTH_ABOVE_STEP),
  });

  function handleToggleRow({ id }) {
    setSelectedRowId(id === selectedRowId ? null : id);
  }

  return (
    <>
      <MapScreen
        map={
          <RouteMap route={route} notes={notes} focusedRow={selectedRow} onLongPress={addNoteAt} />
        }
        mapActions={
          <>
            {selectedRow ? (
              <IconButton
                variant="floating"
                icon={Scan}
                label={t('preview.wholeRoute')}
                onPress={() => setSelectedRowId(null)}
              />
            ) : null}
            {route.id ? (
              <RouteMenuButton route={route} variant="floating" onDeleted={navigation.goBack} />
            ) : null}
          </>
        }
        header={
          <>
            <PreviewHeader route={route} name={savedRoute?.name} />
            {/* A footer that scrolls would otherwise be below every row. */}
            {isLargeText ? footer : null}
            {longestStretch ? (
              <LongestStretchCard
                stretch={longestStretch}
                isSelected={longestStretch === selectedRow}
                onPress={() => handleToggleRow(longestStretch)}
              />
            ) : null}
            {filterChips}
          </>
        }
        data={visibleRows}
        renderItem={({ item: row, index }) => (
          <PreviewRow
            row={row}
            isFirst={index === 0}
            isLast={index === visibleRows.length - 1}
            isSelected={row === selectedRow}
            onPress={() => handleToggleRow(row)}
          >
            <RowActions row={row} route={route} path={path} onEditNote={editNote} />
          </PreviewRow>
        )}
        listFooter={step ? null : <PreviewLinks route={route} />}
        footer={isLargeText ? null : footer}
        {...scrollProps}
      />
      {noteSheet}
      {footerSheets}
    </>
  );
}
