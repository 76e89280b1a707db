import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {SPACING} from '../theme/sizes';
import {Card} from './Card';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {SummitIllustration} from './SummitIllustration';
import {Text} from './Text';

interface Props extends PropsWithChildren {
  title: string;
  message: string;
  /** Replaces the illustration. */
  icon?: IconName;
  iconColor?: ColorName;
}

/** A card that explains why there is no content. Its children are the next actions. */
export function EmptyState({
  title,
  message,
  icon,
  iconColor,
  children,
}: Props): ReactElement {
  return (
    <Card style={styles.card}>
      <View style={styles.picture}>
        {icon ? (
          <IconBadge icon={icon} color={iconColor} size={88} />
        ) : (
          <SummitIllustration />
        )}
      </View>
      <View style={styles.texts}>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xxl},
  picture: {alignItems: 'center', paddingVertical: SPACING.s},
  texts: {gap: SPACING.xs, marginBottom: SPACING.s},
});
