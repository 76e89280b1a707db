import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {IconBadge} from '../../components/IconBadge';
import {ListRow} from '../../components/ListRow';
import {RowGroup} from '../../components/RowGroup';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {ImportSummary} from './ImportSummary';

export interface ImportFailure {
  name: string;
  reason: string;
}

export interface ImportReport {
  title: string;
  message: string;
  failures: ImportFailure[];
}

interface Props extends ImportReport {
  onClose(): void;
}

export function ImportReportSheet({
  title,
  message,
  failures,
  onClose,
}: Props): ReactElement {
  const {t} = useTranslation();
  const hasFailures = failures.length > 0;
  return (
    <Sheet
      isOpen
      onClose={onClose}
      footer={<Button label={t('done')} onPress={onClose} />}>
      <ImportSummary
        icon={hasFailures ? 'tray-alert' : 'check'}
        color={hasFailures ? 'caution' : 'success'}>
        <Text variant="heading" align="center">
          {title}
        </Text>
        {message !== '' && (
          <Text color="textSecondary" align="center">
            {message}
          </Text>
        )}
      </ImportSummary>
      {hasFailures && (
        <RowGroup>
          {failures.map(({name, reason}, index) => (
            <ListRow
              key={index}
              title={name}
              subtitle={reason}
              leading={
                <IconBadge icon="file-alert-outline" color="danger" size={40} />
              }
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
