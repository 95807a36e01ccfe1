import type { PropsWithChildren } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import { avatarTones, radii, sizes, type Tone, tones, useColors } from '../../theme';
import { getInitials } from '../../utils/text';

interface CircleProps {
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  icon,
  tone = 'accent',
  size = sizes.touchTarget,
}: CircleProps & { icon: IconName }) {
  return (
    <Circle tone={tone} size={size}>
      <Icon name={icon} color={tones[tone].text} size={size / 2} />
    </Circle>
  );
}

export function InitialsCircle({
  name,
  tone = 'accent',
  size = sizes.touchTarget,
}: CircleProps & { name: string }) {
  return (
    <Circle tone={tone} size={size}>
      <Text
        variant={size > sizes.touchTarget ? 'title' : 'button'}
        color={tones[tone].text}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </Circle>
  );
}

interface AvatarProps {
  /** Chooses the colour: the staff id of a stylist, or the user id of a customer. */
  personId: string;
  name: string;
  size?: number;
}

export function Avatar({ personId, name, size }: AvatarProps) {
  const checksum = [...personId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return (
    <InitialsCircle name={name} size={size} tone={avatarTones[checksum % avatarTones.length]} />
  );
}

function Circle({ tone, size, children }: PropsWithChildren<Required<CircleProps>>) {
  const backgroundColor = useColors()[tones[tone].fill];
  return (
    <Column
      aria-hidden
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: radii.full, backgroundColor }}
    >
      {children}
    </Column>
  );
}
