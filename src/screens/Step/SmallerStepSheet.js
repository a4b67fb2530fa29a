import { useNavigation } from '@react-navigation/native';
import Minimize2 from 'lucide-react-native/icons/minimize-2';
import Sunrise from 'lucide-react-native/icons/sunrise';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet/Sheet';
import { createSmallerStep } from '../../domain/smallerStep';

const VARIANT_ICONS = { shorter: Minimize2, quieter: Sunrise, company: UsersRound };

/** Offers three smaller versions of a step. The chosen one opens in the editor, unsaved. */
export function SmallerStepSheet({ step, onClose }) {
  const { t } = useTranslation('practice');
  const navigation = useNavigation();

  function handleChoose(variant) {
    const prefix = t(`smaller.${variant}.prefix`);
    const title = step.title.startsWith(prefix)
      ? step.title.replace(prefix, t(`smaller.${variant}.repeatedPrefix`))
      : prefix + step.title;
    onClose();
    navigation.navigate('StepEditor', {
      initialFields: createSmallerStep(step, title),
      isSmallerVersion: true,
    });
  }

  return (
    <Sheet title={t('smaller.title')} message={t('smaller.message')} onClose={onClose}>
      <ListGroup>
        {Object.entries(VARIANT_ICONS).map(([variant, icon]) => (
          <ListRow
            key={variant}
            icon={icon}
            title={t(`smaller.${variant}.label`)}
            subtitle={t(`smaller.${variant}.description`)}
            onPress={() => handleChoose(variant)}
          />
        ))}
      </ListGroup>
      <Button variant="secondary" label={t('common:actions.notNow')} onPress={onClose} />
    </Sheet>
  );
}
