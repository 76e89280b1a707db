import type {NavigationProp} from '@react-navigation/native';
import type {ListRowProps} from '../../components/ListRow';
import type {Runtime} from '../../controllers/createRuntime';
import type {TaskOptions} from '../../device/runTask';
import type {FileFormat, ImportFile} from '../../domain/formats/importFile';
import type {RootStackParams} from '../../navigation/types';

export interface ImportQuestion {
  title: string;
  message: string;
  options: Pick<ListRowProps, 'title' | 'subtitle' | 'leading'>[];
}

export interface ImportContext {
  runtime: Runtime;
  navigation: Pick<NavigationProp<RootStackParams>, 'navigate'>;
  taskOptions: TaskOptions;
  /** Resolves to the index of the chosen option. Dismissing the question cancels the import. */
  askQuestion(question: ImportQuestion): Promise<number>;
}

/** Stores the files of one format and shows the result. */
export interface FileImporter {
  format: FileFormat;
  /** Rejects with `ImportError` to show its message. */
  importFile(file: ImportFile, context: ImportContext): Promise<void>;
}
