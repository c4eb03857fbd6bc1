import { TOPICS, type Topic } from '../../core/mental/topics';
import type { ChatState, Choice } from './chatState';
import { DIALOGUES } from './dialogues';
import { followAnswer, offerTopics, startDialogue } from './dialogueTurns';
import { listFollowUpChoices } from './openingTurns';

function createTopicChoice(topic: Topic): Choice {
  return {
    label: DIALOGUES[topic].label,
    takeTurn: context => startDialogue(topic, context),
  };
}

function createMenuChoice(
  label: string,
  text = 'Here is everything I can help with. Pick one, or tell me more.',
): Choice {
  return { label, takeTurn: () => offerTopics(text) };
}

export function listChoices(state: ChatState): Choice[] {
  switch (state.kind) {
    case 'followUp':
      return listFollowUpChoices(state.outcome);
    case 'topicMenu':
      return [
        ...state.topics.map(createTopicChoice),
        ...(state.topics.length < TOPICS.length
          ? [createMenuChoice('Something else')]
          : []),
      ];
    case 'question': {
      const { topic, questionId, otherTopic } = state;
      const answers = DIALOGUES[topic].questions[questionId]?.answers ?? [];
      return [
        ...answers.map((answer): Choice => ({
          label: answer.label,
          keywords: answer.keywords,
          takeTurn: context => followAnswer(topic, answer, context),
        })),
        ...(otherTopic ? [createTopicChoice(otherTopic)] : []),
        createMenuChoice('Change topic'),
      ];
    }
    case 'finished':
      return [createMenuChoice('Talk about something else')];
    case 'crisis':
      return [
        createMenuChoice(
          'I am safe, go back to archery',
          'Thank you for telling me. “Get help now” stays at the top of this screen if that changes. What would you like to look at?',
        ),
      ];
  }
}
