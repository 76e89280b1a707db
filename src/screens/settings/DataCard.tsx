import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {BackupRow} from '../backup/BackupRow';
import {ConnectedServicesRow} from '../services/ConnectedServicesRow';

export function DataCard(): ReactElement {
  return (
    <Card>
      <RowGroup>
        <ConnectedServicesRow />
        <BackupRow />
      </RowGroup>
    </Card>
  );
}
