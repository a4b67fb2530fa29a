import { DriveScreen } from '../screens/DriveScreen';
import { ExerciseScreen } from '../screens/ExerciseScreen';
import { PanicHelpScreen } from '../screens/PanicHelpScreen';
import { ReflectionScreen } from '../screens/ReflectionScreen';
import { StepEditorScreen } from '../screens/StepEditorScreen';
import { StepLibraryScreen } from '../screens/StepLibraryScreen';
import { StepScreen } from '../screens/StepScreen';
import { TipsScreen } from '../screens/TipsScreen';

export const practiceScreens = [
  { name: 'Step', component: StepScreen },
  { name: 'StepEditor', component: StepEditorScreen },
  { name: 'StepLibrary', component: StepLibraryScreen },
  { name: 'Drive', component: DriveScreen },
  { name: 'Reflection', component: ReflectionScreen },
  { name: 'Exercise', component: ExerciseScreen, options: { animation: 'fade' } },
  { name: 'Tips', component: TipsScreen },
  { name: 'PanicHelp', component: PanicHelpScreen },
];
