import type { BreathingPatternId } from '../../../core/mental/breathing';
import type { RouteDefinitions } from '../../navigation/routeDefinition';
import { BreathingScreen } from './breathing/BreathingScreen';
import { ConversationScreen } from './chat/ConversationScreen';
import { ConversationsScreen } from './chat/ConversationsScreen';
import { HelpScreen } from './help/HelpScreen';
import { JournalEntryScreen } from './journal/JournalEntryScreen';
import { JournalScreen } from './journal/JournalScreen';
import { ProgrammeScreen } from './programme/ProgrammeScreen';
import { RehearsalScreen } from './routines/RehearsalScreen';
import { RoutineEditorScreen } from './routines/RoutineEditorScreen';
import { RoutinesScreen } from './routines/RoutinesScreen';

export type MentalParamList = {
  Breathing: { patternId: BreathingPatternId } | undefined;
  Routines: undefined;
  RoutineEditor: {
    routineId?: string;
    suggestion?: { step: string; position: 'first' | 'last' };
  };
  Rehearsal: { routineId: string };
  Journal: undefined;
  /** A new entry takes a fresh `entryId`, under which its draft is kept. */
  JournalEntry: { entryId: string; prompt?: { template: string; tag: string } };
  TargetPanicProgramme: undefined;
  MentalConversations: undefined;
  MentalConversation: { conversationId: string };
  MentalHelp: undefined;
};

export const mentalRoutes: RouteDefinitions<MentalParamList> = {
  Breathing: { component: BreathingScreen, isFullScreen: true },
  Routines: { component: RoutinesScreen },
  RoutineEditor: { component: RoutineEditorScreen, isFullScreen: true },
  Rehearsal: { component: RehearsalScreen, isFullScreen: true },
  Journal: { component: JournalScreen },
  JournalEntry: { component: JournalEntryScreen, isFullScreen: true },
  TargetPanicProgramme: { component: ProgrammeScreen },
  MentalConversations: { component: ConversationsScreen },
  MentalConversation: { component: ConversationScreen, isFullScreen: true },
  MentalHelp: { component: HelpScreen, isFullScreen: true },
};
