import Clock from 'lucide-react-native/icons/clock';
import FileUp from 'lucide-react-native/icons/file-up';
import Layers from 'lucide-react-native/icons/layers';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { AccentedText } from '../components/AccentedText';
import { Button } from '../components/Button';
import { Hint } from '../components/Hint';
import { LandscapeCard } from '../components/LandscapeCard';
import { PointList } from '../components/PointList';
import { Screen } from '../components/Screen/Screen';
import { ScreenHeader } from '../components/Screen/ScreenHeader';
import { useAsyncAction } from '../hooks/useAsyncAction';
import { restoreFromFile } from '../store/dataExport';
import { getErrorMessage } from './Account/errorMessage';
import { RestoreFileResult } from './Account/RestoreFileResult';

const POINT_ICONS = { merge: Layers, newer: Clock, deleted: Undo2 };

export function RestoreFileScreen() {
  const { t } = useTranslation('account');
  const dispatch = useDispatch();
  const [result, setResult] = useState(null);
  const restoring = useAsyncAction(async () => setResult(await dispatch(restoreFromFile())));

  const points = Object.entries(POINT_ICONS).map(([name, icon]) => ({
    icon,
    title: t(`restoreFile.${name}.title`),
    text: t(`restoreFile.${name}.text`),
  }));
  const cause = getErrorMessage(t, restoring.error);

  if (result) {
    return <RestoreFileResult result={result} onChange={setResult} />;
  }

  return (
    <Screen
      footer={
        <>
          <Hint message={cause ? t('restoreFile.failed', { cause }) : null} />
          <Button
            icon={FileUp}
            label={t('restoreFile.choose')}
            isLoading={restoring.isPending}
            onPress={restoring.run}
          />
        </>
      }
    >
      <ScreenHeader
        title={<AccentedText i18nKey="account:restoreFile.title" />}
        subtitle={t('restoreFile.subtitle')}
      />
      <LandscapeCard>
        <PointList points={points} />
      </LandscapeCard>
    </Screen>
  );
}
