import {readWorkoutFile} from '../../src/domain/formats/workout/readWorkoutFile';
import {completeTask} from '../../src/domain/task';

export function createZwo(steps, header = '') {
  return `<workout_file>${header}<workout>${steps}</workout></workout_file>`;
}

export function createCourse(rows, header = 'MINUTES PERCENT') {
  return `[COURSE HEADER]\n${header}\n[END COURSE HEADER]\n[COURSE DATA]\n${rows}\n[END COURSE DATA]\n`;
}

export function readWorkoutText(
  text,
  {name = 'Tuesday.zwo', ftpW, encoding} = {},
) {
  return completeTask(
    readWorkoutFile({name, bytes: Buffer.from(text, encoding)}, ftpW),
  );
}
