import type { Topic } from '../../../core/mental/topics';
import { breathing } from './breathing';
import { choking } from './choking';
import { competitionNerves } from './competitionNerves';
import { confidence } from './confidence';
import type { Dialogue } from './dialogue';
import { earlyRelease } from './earlyRelease';
import { focus } from './focus';
import { freezing } from './freezing';
import { mistakeRecovery } from './mistakeRecovery';
import { motivation } from './motivation';
import { offTopic } from './offTopic';
import { pain } from './pain';
import { routine } from './routine';

export const DIALOGUES: Record<Topic, Dialogue> = {
  earlyRelease,
  freezing,
  competitionNerves,
  choking,
  focus,
  mistakeRecovery,
  confidence,
  motivation,
  routine,
  breathing,
  pain,
  offTopic,
};
