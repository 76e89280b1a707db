import {readWorkoutFile} from '../../src/domain/formats/workout/readWorkoutFile';
import {completeTask} from '../../src/domain/task';
import {createTimeline} from '../../src/domain/workouts/timeline';
import {EXPECTED, readCorpusFile} from './corpusFiles';

it.each(Object.keys(EXPECTED.workouts))('reads every step of %s', name => {
  const bytes = readCorpusFile(`workouts/${name}`);

  const workout = completeTask(readWorkoutFile({name, bytes}));

  expect(createTimeline(workout).map(({durS}) => durS)).toEqual(
    EXPECTED.workouts[name].stepDurationsS,
  );
});
