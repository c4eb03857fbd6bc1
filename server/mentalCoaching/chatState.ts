import type { Topic } from '../../core/mental/topics';
import type { MentalAction } from '../../core/protocol/mentalChat';
import type { Answer, ArcherContext } from './dialogues/dialogue';

/** The action with which a dialogue ended. */
export interface Outcome {
  topic: Topic;
  /** Completes "Last time I suggested…". */
  summary: string;
  action: MentalAction;
}

/** What a conversation is waiting for. It is stored, so a kind or a field is never renamed. */
export type ChatState =
  | { kind: 'followUp'; outcome: Outcome }
  | { kind: 'topicMenu'; topics: Topic[] }
  | {
      kind: 'question';
      topic: Topic;
      questionId: string;
      /** Offered beside the answers, after a message that was not an answer. */
      otherTopic?: Topic;
    }
  | { kind: 'finished' }
  | { kind: 'crisis' };

export interface Reply {
  text: string;
  action?: MentalAction;
}

/** The guide's response to one message. */
export interface Turn {
  replies: Reply[];
  state: ChatState;
  outcome?: Outcome;
}

/** A reply that the archer can tap. */
export interface Choice extends Pick<Answer, 'label' | 'keywords'> {
  takeTurn(context: ArcherContext): Turn;
}

export function prependReply(reply: Reply, turn: Turn): Turn {
  return { ...turn, replies: [reply, ...turn.replies] };
}
