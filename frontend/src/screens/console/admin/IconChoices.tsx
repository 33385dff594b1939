import { CATEGORY_ICONS, type CategoryIcon } from '@campus/domain/rules/categoryIcons';
import type { ReactElement } from 'react';
import { IconDisc } from '@/components/common/Icon';
import { Row } from '@/components/common/Layout';
import { Touchable } from '@/components/common/Touchable';
import { TOUCH_TARGET, type Tone } from '@/theme';

const NAMES: Record<CategoryIcon, string> = {
  report: 'Exclamation mark',
  sos: 'SOS',
  visibility: 'Eye',
  'front-hand': 'Raised hand',
  'medical-services': 'First aid kit',
  'local-fire-department': 'Flame',
  'lock-open': 'Open lock',
  build: 'Wrench',
  lightbulb: 'Light bulb',
  'water-drop': 'Water drop',
  'ac-unit': 'Snowflake',
  'directions-car': 'Car',
  'pedal-bike': 'Bicycle',
  'volume-up': 'Loudspeaker',
  pets: 'Paw',
  accessible: 'Wheelchair',
  favorite: 'Heart',
  search: 'Magnifying glass',
};

interface Props {
  value: CategoryIcon;
  /** Of the chosen one. */
  tone: Tone;
  onChange: (icon: CategoryIcon) => void;
}

export function IconChoices({ value, tone, onChange }: Props): ReactElement {
  return (
    <Row wrap gap="xs" role="radiogroup" aria-label="Icon">
      {CATEGORY_ICONS.map((icon) => {
        const chosen = icon === value;
        return (
          <Touchable
            key={icon}
            role="radio"
            aria-label={NAMES[icon]}
            aria-checked={chosen}
            onPress={() => onChange(icon)}
          >
            <IconDisc name={icon} size={TOUCH_TARGET} tone={chosen ? tone : 'neutral'} solid={chosen} />
          </Touchable>
        );
      })}
    </Row>
  );
}
