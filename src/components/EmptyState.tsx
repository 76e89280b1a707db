import type {PropsWithChildren, ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {ColorName} from '../theme/colors';
import {SPACING} from '../theme/sizes';
import {Card} from './Card';
import {Heading} from './Heading';
import type {IconName} from './Icon';
import {IconBadge} from './IconBadge';
import {SummitIllustration} from './SummitIllustration';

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
        <Heading title={title} message={message} align="center" />
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {padding: SPACING.xxl},
  picture: {alignItems: 'center', paddingVertical: SPACING.s},
  texts: {marginBottom: SPACING.s},
});
