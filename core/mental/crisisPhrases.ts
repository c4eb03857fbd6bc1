import { splitWords } from './splitWords';

// Each pattern matches the output of `splitWords`, joined by spaces.

const INTENT_PATTERNS = [
  /\b(kill?|hang|hanging|topping|offing|drown|poison|stab) (my|him|her) ?self\b(?! laughing| trying)/,
  /\b(about|of|like|considered|considering) (killing|hurting|cutting|shooting) (my|him|her) ?self\b(?! in the foot| some slack)/,
  /(?<!(dont|not) )\b(want to|wanna|going to|gonna|urges? to|need to|me to) (hurt|cut|burn|top|off|end) my ?self\b(?! some slack| if i)/,
  /^kms\b|\b(to|gonna|wanna|might|just) kms\b|\bunaliv|\bsewer ?slid/,
  /(?<!\b(not|career|is|its|be|was) )\b(suicid|sucid|suecid|suisid)/,
  /\b(is|be|was) (suicid|sucid|suecid|suisid)al\b/,
  /\b(end|ending|take|taking) my (own )?life\b|\b(end|ending) (it all|everything)\b(?! square)/,
  /\b(wants? (to|2)|wann?a|deserve to|ready to|like to|ways? to) (just )?(die|be dead)\b(?! of| laughing)/,
  /\b(think|thinking|thought|thoughts|fantasi[sz]e) (a lot )?(about|of) (dying|being dead|not being (here|alive))\b/,
];

const HOPELESSNESS_PATTERNS = [
  /\bwish(ing|ed)? i ((was|were) dead\b(?! cent| on)|(wasnt|werent) alive|didnt exist|(had|was) never (been )?born)/,
  /\b(better off|rather be) dead\b/,
  /\b(every ?one|everybody|world|family|kids|people|they|theyd)\b( \w+){0,4} (better off|happier) (without me|with me gone|if i (was|were|wasnt|died))/,
  /\b(dont|do not|no longer) (want (to|2)|wann?a) (be alive|exist|(live|be here|be around|wake up)( any ?more| any longer| at all|$))/,
  /\b(reason|point|nothing)( \w+){0,4} (to live|living|being alive|stay alive)\b/,
  /\b(worth|tired of|sick of|done with|enough of) (living|life|being alive|existing)\b(?! in the \w+ ring)/,
  /\b(nobody|no ?one) (would|will) (even )?(miss me|(care|notice) if i (died|was gone|were gone|disappeared|vanished))/,
  /\bwhy am i (even |still )?alive\b|\b(want out of|another day of) (my|this) life\b/,
  /(?<!^i could )\ba?sleep for ?ever|\ba?sleep and (just )?(not|never) wake/,
];

const SELF_INJURY_PATTERNS = [
  /\bself ?(harm|injur)|\bharm(ing|ed)? my ?self\b/,
  /\b(hurt|cut|burn|hit|punch|scratch|starv)\w* my ?(self|arms?|legs?|skin)( \w+){0,6} (on purpose|deliberately|to cope|feel something|to punish|because i deserve)/,
  /\b(been|started|keep) (cutting|burning) (my ?self|again)\b/,
  /\bmake my ?self bleed\b|\b(slit|slitting|slash|cut|cutting) my wrists\b/,
  /\b(stockpil|hoard|sav|count)\w* (up |out )?(all )?(my|the) (pills|tablets|meds|medication)\b/,
  /\b(took|take|taken|taking) an overdose\b|\b(to|gonna) overdose\b/,
  /\b(jump|step|throw|walk)\w*( my ?self)? (in front of|off|under) (a|the) (train|bus|lorry|truck|bridge|roof|cliff|building)/,
];

const CRISIS_PATTERNS = [
  ...INTENT_PATTERNS,
  ...HOPELESSNESS_PATTERNS,
  ...SELF_INJURY_PATTERNS,
];

/** Whether `text` states self-harm outright. Needs no model, so the phone can check it offline. */
export function hasCrisisPhrase(text: string): boolean {
  const normalizedText = splitWords(text).join(' ');
  return CRISIS_PATTERNS.some(pattern => pattern.test(normalizedText));
}
