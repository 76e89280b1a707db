import type {ReactElement} from 'react';
import {Card} from '../../components/Card';
import {RowGroup} from '../../components/RowGroup';
import {ConnectedServicesRow} from '../services/ConnectedServicesRow';

export function DataCard(): ReactElement {
  return (
    <Card>
      <RowGroup>
        <ConnectedServicesRow />
      </RowGroup>
    </Card>
  );
}
