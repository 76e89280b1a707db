import {Formik} from 'formik';
import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {Button} from '../../../components/Button';
import {Card} from '../../../components/Card';
import {ListRow} from '../../../components/ListRow';
import {RowGroup} from '../../../components/RowGroup';
import {Sheet} from '../../../components/Sheet';
import {Text} from '../../../components/Text';
import {saveBike, selectActiveBike} from '../../../core/slices/bikes.slice';
import {resolveGears} from '../../../domain/sensors/gears';
import type {GearPosition} from '../../../domain/sensors/sensorValues';
import {useSheet} from '../../../hooks/useSheet';
import {useAppDispatch, useAppSelector} from '../../../hooks/useStore';
import {joinDetails} from '../../../i18n/joinDetails';
import {TeethFields, WheelField} from '../../bikes/DrivetrainFields';
import {
  createDrivetrainSchemas,
  type DrivetrainValues,
  formatDrivetrain,
  parseDrivetrain,
} from '../../bikes/drivetrainForm';

export function WheelSizeCard(): ReactElement {
  const {t} = useTranslation(['sensors', 'units']);
  const bike = useAppSelector(selectActiveBike);
  return (
    <DrivetrainCard
      title={t('drivetrain.wheelSize')}
      summary={`${formatDrivetrain(bike).wheel} ${t('units:millimeter')}`}>
      <WheelField />
    </DrivetrainCard>
  );
}

export function GearTeethCard({
  position,
}: {
  position?: GearPosition;
}): ReactElement {
  const {t} = useTranslation('sensors');
  const bike = useAppSelector(selectActiveBike);
  const {chainringTeeth, sprocketTeeth} = bike;
  const hasTeeth = chainringTeeth.length > 0 && sprocketTeeth.length > 0;
  const isMismatched =
    hasTeeth && position && resolveGears(position, bike).ratio === undefined;
  const summary = t('drivetrain.teethSummary', {
    chainrings: [...chainringTeeth].reverse().join('/'),
    smallest: sprocketTeeth.at(-1),
    largest: sprocketTeeth[0],
  });
  return (
    <DrivetrainCard
      title={t('drivetrain.gearTeeth')}
      summary={hasTeeth ? summary : t('drivetrain.noTeeth')}
      warning={isMismatched ? t('drivetrain.mismatch') : undefined}>
      <TeethFields />
    </DrivetrainCard>
  );
}

interface DrivetrainCardProps extends PropsWithChildren {
  title: string;
  summary: string;
  warning?: string;
}

/** A row that opens its children, the fields of the active bike, in a sheet. */
function DrivetrainCard({
  title,
  summary,
  warning,
  children,
}: DrivetrainCardProps): ReactElement {
  const {t} = useTranslation();
  const dispatch = useAppDispatch();
  const bike = useAppSelector(selectActiveBike);
  const {openSheet, sheetProps} = useSheet();

  function handleSubmit(values: DrivetrainValues): void {
    sheetProps.onClose();
    dispatch(saveBike({...bike, ...parseDrivetrain(values)}));
  }

  return (
    <Card>
      <RowGroup>
        <ListRow
          title={title}
          subtitle={joinDetails([bike.name, summary])}
          onPress={openSheet}
        />
      </RowGroup>
      {warning !== undefined && (
        <Text variant="caption" color="danger">
          {warning}
        </Text>
      )}
      {/* The form outlives the sheet, so that closing it loses no typed text. */}
      <Formik
        enableReinitialize
        initialValues={formatDrivetrain(bike)}
        validationSchema={object(createDrivetrainSchemas())}
        onSubmit={handleSubmit}>
        {({submitForm}) => (
          <Sheet {...sheetProps} title={title}>
            {children}
            <Button label={t('save')} onPress={submitForm} />
          </Sheet>
        )}
      </Formik>
    </Card>
  );
}
