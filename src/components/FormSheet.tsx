import {type FormikContextType, FormikProvider} from 'formik';
import {type ComponentProps, type ReactElement, useState} from 'react';
import {DiscardSheet} from './DiscardSheet';
import {Sheet} from './Sheet';

interface Props<Values> extends Omit<ComponentProps<typeof Sheet>, 'isOpen'> {
  form: FormikContextType<Values>;
}

/** Open while it is mounted. It asks before a dismissal discards edits. */
export function FormSheet<Values>({
  form,
  onClose,
  ...sheetProps
}: Props<Values>): ReactElement {
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <FormikProvider value={form}>
      <Sheet
        {...sheetProps}
        isOpen={!isConfirming}
        onClose={form.dirty ? () => setIsConfirming(true) : onClose}
      />
      <DiscardSheet
        isOpen={isConfirming}
        onConfirm={onClose}
        onClose={() => setIsConfirming(false)}
      />
    </FormikProvider>
  );
}
