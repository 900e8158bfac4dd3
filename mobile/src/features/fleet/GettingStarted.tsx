import { useNavigation } from '@react-navigation/native';
import { MenuGroup, MenuRow, Section } from '../../components';
import { useTranslation } from '../../i18n';
import { hideFirstSteps, useFirstSteps } from './firstSteps';

/** A new organisation's next steps, each leading to where it is done on `vesselId`. */
export function GettingStarted({ vesselId }: { vesselId: string }) {
  const { t } = useTranslation('fleet', { keyPrefix: 'start' });
  const navigation = useNavigation();
  const steps = useFirstSteps();
  if (!steps) return null;
  const left = steps.filter(({ done }) => !done);
  return (
    <Section
      title={t('title', { done: steps.length - left.length, total: steps.length })}
      action={{ label: t('hide'), onPress: hideFirstSteps }}
    >
      <MenuGroup>
        {left.map(({ name, open }) => (
          <MenuRow
            key={name}
            icon="ellipse-outline"
            label={t(name)}
            onPress={() => open?.(navigation, vesselId)}
          />
        ))}
      </MenuGroup>
    </Section>
  );
}
