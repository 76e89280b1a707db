import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/Card';
import {SearchInput} from '../../../components/form/SearchInput';
import {MAX_ACTIVITY_NAME_LENGTH} from '../../../domain/activity/activity';

interface Props {
  query: string;
  accessory: ReactElement;
  onChange(query: string): void;
}

export function SearchCard({query, accessory, onChange}: Props): ReactElement {
  const {t} = useTranslation('history');
  return (
    <Card title={t('search.title')} accessory={accessory}>
      <SearchInput
        label={t('search.field')}
        placeholder={t('search.field')}
        value={query}
        maxLength={MAX_ACTIVITY_NAME_LENGTH}
        autoFocus
        onChangeText={onChange}
      />
    </Card>
  );
}
