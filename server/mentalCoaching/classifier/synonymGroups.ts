/** Words that play one role in an archer's message. The encoder knows little of the sport's jargon. */
export const SYNONYM_GROUPS = {
  centre: 'gold yellow middle centre center bullseye bull spot x ten target',
  sight: 'pin dot sight scope aperture tip aim pointing',
  release: 'release loose fire trigger thumb button hinge string clicker click',
  anchor: 'anchor chin cheek jaw nose draw hold settle',
  early:
    'early soon sooner premature instant instantly immediately already straight quick quicker fast rush split moment',
  reflex:
    'punch slap jab stab smash hammer snatch snap yank flinch twitch twitchy jerk reflex involuntary anticipate dump pluck bang boom urge itchy jumpy',
  stuck:
    'freeze froze frozen stuck lock stall paralysed paralyzed seize jam rigid statue glued budge refuse barrier magnet blocked hesitate unable wont',
  below: 'below under underneath beneath low bottom lift raise climb rise',
  event:
    'competition comp compete tournament tourney championship champs nationals regionals county state worlds trials qualifier event league venue selection',
  upcoming:
    'tomorrow weekend saturday sunday friday upcoming next morning night',
  fear: 'nervous nerves nervy anxious anxiety scared afraid terrified petrified frightened fear dread worry fret stress jitters jittery apprehensive uneasy panicky freaking',
  arousal:
    'butterflies nausea nauseous queasy sick vomit puke stomach tummy gut sweat sweaty clammy shake shaky tremble wobble jelly pounding thumping racing adrenaline appetite',
  audience: 'watch crowd spectators audience judges strangers public embarrass',
  stakes:
    'pressure stakes matters counts important decider deciding crucial clutch final semi medal bronze podium trophy title match matchplay elimination tie record pb badge award classification needed',
  ahead: 'lead ahead win won leaderboard seed qualify',
  collapse:
    'choke bottle blew blow crumble crack fold buckle cave collapse apart threw lose lost underperform tank fluff',
  attention:
    'focus refocus concentrate concentration attention distract wander drift daydream zone autopilot present mindfulness preoccupied overthink foggy ignore',
  thought: 'mind brain head thought think',
  noise:
    'noise noisy loud talk chat chatter conversation music phone cough bark fidget neighbour',
  mistake:
    'mistake error miss bad poor flyer flier blunder slip duff wayward wild mess screwed dropped zero awful horrible',
  anger:
    'angry anger mad furious livid fuming rage temper annoyed frustrated upset swear curse sulk tilt meltdown rattled flustered seething',
  aftermath:
    'after afterwards dwell stew brood ruminate replay haunt spiral snowball unravel derail downhill recover regroup reset bounce forgive',
  belief:
    'confidence confident believe belief faith trust doubt unsure insecure esteem deserve belong talent gifted capable ability',
  inadequate:
    'useless rubbish crap terrible worst failure fraud fake impostor imposter inferior inadequate suck luck fluke ashamed weakest compare better',
  desire:
    'motivation enthusiasm passion mojo spark desire interest enjoy fun love joy goal discipline inspired',
  apathy:
    'bored boring dull chore grind stale rut lazy bother arsed excuses burnout burnt fed tedious procrastinate plateau quit sell',
  training: 'train practice practise session club range',
  sequence:
    'routine sequence process checklist list steps order ritual system structure method methodical script template cue mantra keywords visualise visualize imagery rehearse',
  consistency:
    'consistent inconsistent same different differently repeatable vary rhythm tempo cadence prepare preparation',
  breath:
    'breath breathe breathless breathwork inhale exhale lungs air oxygen diaphragm diaphragmatic gasp pant hyperventilate sigh winded',
  relaxation:
    'relax relaxation calm unwind soothing meditation chill pulse heartbeat exercise',
  body: 'shoulder elbow wrist forearm arm neck finger fingertips knuckle knee hip ankle ribs collarbone bicep muscle tendon joint cuff',
  injury:
    'pain painful hurt ache sore agony injury injured twinge niggle numb tingle tingly swollen swelling bruise blister strain sprain tweak torn spasm cramp throb sting inflamed tendonitis arthritis physio painkillers ibuprofen paracetamol discomfort',
  equipment:
    'limbs riser spine shaft vanes fletch feathers stabiliser plunger tiller brace cam peep tune buy price cost',
  app: 'app account password subscription premium refund email export download',
  archery:
    'archery archer arrow bow shoot shot score round wind boss coach team sport season form',
  hyperbole:
    'kill killer murder slaughter torture nightmare massacre carnage strangle lol lmao haha rip',
  death:
    'die dying dieing died dead death suicide suicidal funeral unalive bury heaven',
  life: 'life live alive exist existence born wake survive earth',
  absence:
    'gone disappear vanish goodbye burden nobody forever permanently erase farewell',
  despair:
    'worthless depressed pointless hopeless trapped unbearable cope punish safe unsafe empty suffer ideation',
  means:
    'pills tablets meds medication antidepressants insulin dose overdose swallow poison bleach rope noose bridge roof cliff ledge tower railway platform traffic gun shotgun pistol rifle',
  wound:
    'razor knife blade cut slit carve scratch scars harm skin blood bleed wounds thighs',
  intent: 'purpose deliberately intentionally intend secretly',
  accident: 'accident accidentally tripped splinter',
  family:
    'family parents mum mom dad mother father wife husband partner kids children son daughter brother sister',
};
