import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../components/AppText';
import { BackButton } from '../components/Screen/BackButton';
import { Screen } from '../components/Screen/Screen';
import { TextField } from '../components/TextField';
import { MAX_PLACE_QUERY_LENGTH } from '../domain/routePlan';
import { countCodePoints, normalizeLine } from '../domain/text';
import { waypointChosen } from '../store/planner';
import { createStylesHook } from '../theme';
import { PlaceShortcuts } from './PlaceSearch/PlaceShortcuts';
import { PlaceSuggestions } from './PlaceSearch/PlaceSuggestions';

const MIN_QUERY_LENGTH = 2;

/** Chooses the waypoint of `kind` and `stopIndex`. `waypoint` is its present value, if any. */
export function PlaceSearchScreen({ navigation, route: { params } }) {
  const { kind, stopIndex, waypoint } = params;
  const { t } = useTranslation('routes');
  const styles = useStyles();
  const dispatch = useDispatch();
  const [text, setText] = useState(waypoint && !waypoint.isCurrentLocation ? waypoint.label : '');
  const query = normalizeLine(text);
  const isTooLong = countCodePoints(query) > MAX_PLACE_QUERY_LENGTH;
  const isSearchable = query.length >= MIN_QUERY_LENGTH && !isTooLong;

  function handleChoose(chosenWaypoint) {
    dispatch(waypointChosen({ kind, stopIndex, waypoint: chosenWaypoint }));
    navigation.goBack();
  }

  function handleSubmit() {
    if (isSearchable) {
      handleChoose(query === waypoint?.label ? waypoint : { label: query });
    }
  }

  return (
    <Screen keyboardDismissMode="on-drag">
      <View style={styles.header}>
        <BackButton />
        <AppText role="heading" variant="title" style={styles.title}>
          {t(`places.titles.${kind}`)}
        </AppText>
      </View>
      <TextField
        autoFocus
        isLabelHidden
        selectTextOnFocus
        label={t('places.field')}
        placeholder={t('places.field')}
        autoCapitalize="words"
        autoComplete="street-address"
        autoCorrect={false}
        clearButtonMode="while-editing"
        returnKeyType="done"
        value={text}
        hint={isTooLong ? t('places.tooLong', { count: MAX_PLACE_QUERY_LENGTH }) : null}
        onChangeText={setText}
        onSubmitEditing={handleSubmit}
      />
      {isSearchable ? (
        <PlaceSuggestions query={query} onChoose={handleChoose} />
      ) : (
        <PlaceShortcuts onChoose={handleChoose} />
      )}
    </Screen>
  );
}

const useStyles = createStylesHook(({ spacing }) => ({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1 },
}));
