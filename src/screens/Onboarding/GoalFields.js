import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import Heart from 'lucide-react-native/icons/heart';
import Plus from 'lucide-react-native/icons/plus';
import ShoppingBasket from 'lucide-react-native/icons/shopping-basket';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { GroupLabel } from '../../components/GroupLabel';
import { Icon } from '../../components/Icon';
import { ListGroup } from '../../components/ListGroup';
import { ListRow } from '../../components/ListRow';
import { TextField } from '../../components/TextField';
import { MAX_GOAL_COUNT } from '../../domain/goals';
import { MAX_TEXT_LENGTHS } from '../../domain/text';

const IDEA_ICONS = { shop: ShoppingBasket, visit: Heart, work: BriefcaseBusiness };

/** One field per entry of `inputs`, and ideas that fill the first empty one. */
export function GoalFields({ inputs, hint, onChange }) {
  const { t } = useTranslation('onboarding');
  const emptyIndex = inputs.findIndex(input => input.trim() === '');
  const ideas = Object.entries(IDEA_ICONS)
    .map(([key, icon]) => ({ icon, text: t(`goals.ideas.${key}`) }))
    .filter(idea => !inputs.includes(idea.text));

  function handleChange(changedIndex, text) {
    onChange(inputs.map((input, index) => (index === changedIndex ? text : input)));
  }

  return (
    <>
      {inputs.map((input, index) => (
        <TextField
          key={index}
          label={t('goals.label', { number: index + 1 })}
          placeholder={t('goals.placeholder')}
          value={input}
          maxLength={MAX_TEXT_LENGTHS.goal}
          hint={index === 0 ? hint : null}
          returnKeyType="done"
          onChangeText={text => handleChange(index, text)}
        />
      ))}
      {emptyIndex < 0 && inputs.length < MAX_GOAL_COUNT ? (
        <Button
          variant="secondary"
          icon={Plus}
          label={t('goals.add')}
          onPress={() => onChange([...inputs, ''])}
        />
      ) : null}
      {emptyIndex >= 0 ? (
        <>
          <GroupLabel title={t('goals.ideasTitle')} />
          <ListGroup>
            {ideas.map(({ icon, text }) => (
              <ListRow
                key={text}
                icon={icon}
                title={text}
                trailing={<Icon icon={Plus} color="outline" />}
                onPress={() => handleChange(emptyIndex, text)}
              />
            ))}
          </ListGroup>
        </>
      ) : null}
    </>
  );
}
