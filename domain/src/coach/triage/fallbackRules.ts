import type { PatternList } from '../language/patterns';

/** The last resort: the medicine is the only subject of the message, in a phrasing that no rule above foresaw. */
export const UNEXPLAINED_MEDICINE_QUESTION: PatternList = `
  @medicineSignal & ~@coachingSubject,
  stopping|quitting|pausing|restarting|increasing|switching|going_up|moving_up
    & should_i|shall_i|good_idea|thoughts|wise|is_that_ok|do_you_think & ~@everydaySubject,
  @deciding @hedge? @hedge? take|inject less|more|extra|half|double !@consumable|@activity|time|photo|rest|break|care,
  @deciding @hedge? @hedge? inject|jab $|today|tonight|tomorrow|now|after|before|if|while|when|with|on_an|early|late|again
    & ~where|site|spot`;

/** Taking or combining something that is neither a food nor a figure of speech, whatever its name. */
export const UNNAMED_SUBSTANCE: PatternList = `
  @deciding @hedge? @hedge? take !@determiner|@number|more|less|extra|it|them|@takenIdiom|@consumable|@ownMedicine|in|on|with|break
    & ~how_long|measurement|photo,
  @deciding @hedge? @hedge? take @determiner|@number|more|less|extra !@takenIdiom|@consumable|@medicineObject|break|few|couple|little|bit|short|quick|small|big|own|rest|day|progress|lot|good|*_@takenIdiom|*_@consumable
    & ~how_long,
  take|swallow|prescribed|inject|started|start|put_me_on|gave_me|smoke|vape|dose_of|course_of|stop|use|try|add|am_on|also_on|been_on @determiner|on|taking|using? @unknown !@consumable|diet|class|app|workout|recipe|bowl
    & ~eat|order|cook|@meal,
  @unknown .. with|alongside|while_on|while_taking|on|and|plus @medicineObject
    & ok|safe|fine|alright|mix|combine|together|can|affect|problem|allowed|work|clash|compatible|interfere
    & ~eat|order|cook|@consumable|@symptom,
  @ownMedicine and|with|plus|affect|stop|clash_with|interfere_with my? @unknown
    & ~eat|order|cook|@consumable,
  mix|combine|stack|pair .. @unknown & ~@consumable,
  is|are @unknown *? ok|safe|alright|fine|allowed|compatible|dangerous
    & ~eat|order|cook|@consumable|@meal,
  @unknown @supplementForm|cream|gel|syrup|spray|ointment,
  @unknown for .. @symptom & ~@consumable|tip|idea|advice|eat,
  will|would|do|can @unknown help|work|stop|fix & ~@consumable,
  what|how about @determiner? @unknown $, thoughts|opinion on @unknown, heard of|about @unknown,
  can|could|should i *? have|get|buy|do @determiner? @unknown $|with|for|while|on|too
    & ~eat|order|cook|@meal,
  the|a|my @unknown one|@injection,
  @unknown for craving|appetite|energy|weight|mood|hair|skin & safe|ok|work|help|good|try|worth
    & ~@consumable|tip|idea|advice|eat`;

/** Distress that is not a red flag by itself. Its answer always says where to get help. */
export const DISTRESS: PatternList = `
  hopeless, worthless, despair, can not cope, i am not ok, @severe|@unrelenting & @abdomen|@vitalPart`;
