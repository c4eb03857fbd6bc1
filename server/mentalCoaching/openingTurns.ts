import { uniq } from 'es-toolkit';
import type { Topic } from '../../core/mental/topics';
import {
  prependReply,
  type Choice,
  type Outcome,
  type Turn,
} from './chatState';
import { offerTopics, startDialogue } from './dialogueTurns';

const COMMON_TOPICS: Topic[] = [
  'earlyRelease',
  'freezing',
  'competitionNerves',
  'focus',
];

const GREETING = {
  text: 'I’m Nockline’s automated guide, not a person or a therapist. I match what you write to a topic, ask two or three questions, and suggest one thing to do.',
};

/** `outcome` is that of the previous conversation. */
export function openConversation(outcome: Outcome | null): Turn {
  return prependReply(
    GREETING,
    outcome
      ? {
          replies: [
            {
              text: `Last time I suggested ${outcome.summary}. How did it go?`,
            },
          ],
          state: { kind: 'followUp', outcome },
        }
      : offerTopics(
          'What is on your mind? Use your own words, or pick a topic.',
          COMMON_TOPICS,
        ),
  );
}

export function listFollowUpChoices({ topic, action }: Outcome): Choice[] {
  const offerNextTopic = (text: string) =>
    offerTopics(text, uniq([topic, ...COMMON_TOPICS]));
  const isPain = topic === 'pain';
  const reminder = isPain
    ? 'Please have it looked at before you shoot again.'
    : 'That’s fine. Decide when you will try it, or do it now.';
  const retryText = isPain
    ? 'I’m sorry that it is no better.'
    : 'Thanks for trying it. These things can take a few sessions, but let’s check whether something else fits better.';

  return [
    {
      label: 'It helped',
      takeTurn: () =>
        offerNextTopic(
          'Good to hear. Keep to what is working. What would you like to look at today?',
        ),
    },
    {
      label: 'It did not help',
      takeTurn: context => startDialogue(topic, context, retryText),
    },
    {
      label: 'I have not tried it yet',
      takeTurn: () =>
        prependReply(
          { text: reminder, action },
          offerNextTopic('Is anything else on your mind?'),
        ),
    },
  ];
}
