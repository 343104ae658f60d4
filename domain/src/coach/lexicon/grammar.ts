export const GRAMMAR_CONCEPTS = {
  determiner: `
    a, an, the, my, this, that, these, those, some, any, your, her, his, their, our, another`,
  cannot: `
    can not, can barely|hardly, could barely|hardly, unable to, not able to, struggle to|with?,
    hard|harder|difficult|impossible to, trouble|difficulty|problem with?, hard time, barely,
    hardly, have not been able to, not managed|manage to`,
  /** Asks whether to do something, or announces it. An action follows; at the start of a sentence the action alone counts. */
  deciding: `
    should|shall|can|could|may|must|might i|we|she|he|they|someone|somebody|one|people|a_person,
    can|could|do|would|should you, i should|could|can|might|may|will|would|must, do i,
    ok|safe|alright|fine|wise|bad|better|best|possible|dangerous|sensible|allowed|able|smart|harmful|risky|necessary|time|ready|soon|early|late|idea|way|help|sense|need|have|supposed|meant|hurt|good to,
    ok|safe|alright|fine|matter|mind|bad|happen|what|help if i|you|we|someone,
    want|plan|going|like|love|tempted|decide|try|hope|intend|about|rather|prefer|ought to,
    think|worry of|about, consider, debate, plan on, worth, recommend, suggest, advise, whether to,
    how|when to, tell|want|need|let me|her|him to?, what|how about, if i|you, why not, thoughts on,
    can|could|should|may my|a|her|his @relative|@child,
    ^ just? !do|have|time|give|took|taken|used|injected|started|starting|taking|moved|went|increased|upped`,
  /** Words that can stand between a question's opening and its verb. */
  hedge: `
    just, still, also, maybe, perhaps, really, actually, safely, even, now, ever, then, not, be,
    probably, simply, try to?, go ahead and, please, temporarily, slowly, gradually, finally, only,
    need|have|want to, myself, already, always, basically, completely, start`,
  question: `
    how, what, when, where, why, which, can i|you, should, could, is it|that|this, do i|you,
    will|would it|i|that, ^ is|are|do|can|will|would, any tips|advice|ideas`,
  weekday: `
    monday, tuesday, wednesday, thursday, friday, saturday, sunday, mon, tue, tues, wed, thur,
    thurs, fri, weekend`,
  timeOfDay: `morning, evening, night, bedtime, bed, afternoon, noon, pm, lunchtime`,
  longDuration: `
    @number|several|few|many|couple|couple_of|multiple *? hour|day|night, for hours|days|ages,
    all day|night|weekend|morning|afternoon|evening|week,
    since yesterday|last_night|@weekday|this_morning, day|night @number of,
    second|third|fourth day, over|almost|nearly|more_than a day, whole day|night`,
  unrelenting: `
    will|do|can not *? stop|go|ease|settle|let_up|quit|shift|subside|improve|pass|budge,
    not *? stopping|stopped|going|gone|easing|eased|settling|improving|letting_up|getting_better|getting_any_better,
    non stop, nonstop, constant, constantly, relentless, persistent, continuous, continuously,
    uncontrollable, uncontrollably, get|getting|got *? worse, worsen, worse and worse,
    never stop|end, nothing *? help|touch|work, not *? shifting|budging|subsiding|passing|improved,
    worse today|now|tonight|than, all week`,
  severe: `
    severe, severely, sever, excruciating, unbearable, agony, agonising, agonizing, intense,
    extreme, worst, violent, violently, stabbing, crushing, searing, blinding, doubled over|up,
    double over, curled up, writhing, scream, in tears, crying in|with|from, 8|9|10|11 out_of? 10,
    never *? felt|had|experienced .. like|this|so, unreal, horrendous, off the chart|scale,
    can not bear|take|cope .. pain, like labour|labor|childbirth|being_stabbed, on the floor,
    in bits, so bad .. cry|scream|@cannot`,
  strong: `
    @severe, really|so|very|super|pretty|real|that|this bad|badly|strong|painful, terrible,
    horrible, horrendous, horrific, awful, sharp, brutal, insane, killing me, so much, bad,
    serious, like hell|crazy|mad|a_knife, knife, massive, hurt a lot, major`,
  child: `
    child, kid, kiddo, toddler, baby, infant, son, daughter, grandson, granddaughter, grandchild,
    grandkid, niece, nephew, teen, teenager, little one|boy|girl|brother|sister, stepson,
    stepdaughter, youngest, eldest, oldest, preschooler, my boy|girl,
    my|our|a|her|his @number year|month old`,
  pet: `dog, cat, puppy, kitten, pet`,
  relative: `
    husband, wife, partner, boyfriend, girlfriend, friend, sister, brother, mum, mother, dad,
    father, aunt, uncle, cousin, neighbour, neighbor, coworker, colleague, roommate, flatmate,
    hubby, grandma, grandmother, grandpa, grandfather, nan, family, someone else`,
};
