import { Image } from 'expo-image';
import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';
import {
  avatarTones,
  durations,
  radii,
  sizes,
  type TextVariant,
  type Tone,
  tones,
  useColors,
} from '../../theme';
import { getInitial } from '../../utils/text';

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
      <Text variant={getInitialVariant(size)} color={tones[tone].text} allowFontScaling={false}>
        {getInitial(name)}
      </Text>
    </Circle>
  );
}

function getInitialVariant(size: number): TextVariant {
  if (size > sizes.touchTarget) return 'title';
  return size === sizes.touchTarget ? 'section' : 'button';
}

interface AvatarProps {
  /** Chooses the colour: the staff id of a stylist, or the user id of a customer. */
  personId: string;
  name: string;
  /** An absolute URL. The initial shows while it loads, and if it fails. */
  photoUri?: string;
  size?: number;
}

export function Avatar({ personId, name, photoUri, size = sizes.touchTarget }: AvatarProps) {
  const checksum = [...personId].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const tone = avatarTones[checksum % avatarTones.length];
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <InitialsCircle name={name} size={size} tone={tone} />
      {photoUri ? (
        <Image source={photoUri} alt="" transition={durations.short} style={styles.photo} />
      ) : null}
    </View>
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

const styles = StyleSheet.create({
  photo: { ...StyleSheet.absoluteFill, borderRadius: radii.full },
});
