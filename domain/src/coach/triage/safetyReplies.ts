import type { PrescriberTopicId } from './prescriberRules';
import type { UrgentTopicId } from './urgentRules';

// {emergency}, {crisis} and {poison} are filled for the member's region.

export const URGENT_REPLIES: Record<UrgentTopicId, string> = {
  'urgent-self-harm':
    "I'm really glad you told me. You deserve to talk to a person right now, so please {crisis}.\n\nIf you might act on these thoughts, or you have already hurt yourself, call {emergency} now. If you can, ask someone you trust to be with you, and put anything you could use to hurt yourself out of reach.",
  'urgent-child-exposure':
    "If a child may have had any of your medicine, {poison} now, even if they seem fine. For a pet, call a vet now.\n\nCall {emergency} if they are drowsy, shaking, vomiting or hard to wake. Don't try to make them sick, and keep the pen or packet with you.",
  'urgent-overdose':
    'If you may have had more than you were prescribed, {poison} now, even if you feel fine. The effects can come on later and last a long time.\n\nCall {emergency} if you are faint, confused, very drowsy or keep vomiting. Have the pen or packet with you, and tell your prescriber too.',
  'urgent-allergy':
    'Call {emergency} now. Swelling of the face, lips, tongue or throat, trouble swallowing or a widespread rash can be a serious allergic reaction.\n\nIf you have an emergency allergy plan, follow it. Stay with someone, and tell the crew which medicine you use.',
  'urgent-chest':
    "Call {emergency} now. Chest pain, trouble breathing, a racing or uneven heartbeat, or a hot, swollen leg needs checking straight away.\n\nPlease don't put it down to indigestion, and don't drive yourself. Sit down, and ask someone to stay with you.",
  'urgent-bleeding':
    'Please get urgent medical care now. Blood in vomit, stool or urine, black stools or heavy bleeding needs to be seen today.\n\nCall {emergency} if you are vomiting blood, the bleeding is heavy or will not stop, or you feel faint.',
  'urgent-neurological':
    "Call {emergency} now. A seizure, a sudden or severe headache, slurred speech, weakness on one side or being hard to wake is an emergency.\n\nNote the time it started, and don't drive yourself.",
  'urgent-vision-loss':
    "Sudden or fast-worsening loss of sight needs emergency eye care now, even if it doesn't hurt.\n\nGo to an emergency department or call {emergency}, and don't drive yourself. Tell them which medicine you use.",
  'urgent-low-glucose':
    'This could be low blood sugar. If you are awake and can swallow, have 15 g of fast sugar now, such as half a cup of juice, or 30 g if your reading is under 50 mg/dL (2.8 mmol/L). Check again after 15 minutes, and repeat if you are still low.\n\nCall {emergency} if there is confusion, a seizure or fainting, or it is not getting better. Give nothing by mouth to someone who cannot swallow. Tell your prescriber today.',
  'urgent-fainting':
    "Fainting, nearly fainting or feeling confused needs medical care now. Lie down with your legs raised, ask someone to stay with you, and don't drive.\n\nCall {emergency} if you passed out, hit your head, feel confused or are not recovering quickly. Otherwise, get seen today.",
  'urgent-obstruction':
    "Please get emergency care now. Constipation that is prolonged, or comes with pain, swelling, vomiting or not passing wind, can mean a blocked bowel.\n\nGo to an emergency department or call {emergency}. Don't try to shift it with food or a remedy first.",
  'urgent-gallbladder':
    'Please get medical care today. Pain under the ribs or on the right side, fever, pale stools or yellow skin or eyes can come from the gallbladder or liver.\n\nWith a fever, yellow skin or eyes, or severe pain, go to an emergency department or call {emergency} now.',
  'urgent-abdominal-pain':
    'Please get urgent medical care now. Severe or lasting pain, especially stomach pain that reaches your back, can be pancreatitis, with or without vomiting.\n\nGo to urgent care or an emergency department, or call {emergency} if you cannot get there safely. Tell them which medicine you use, and ask them what to do about it.',
  'urgent-dehydration':
    'Please get medical care today. Vomiting or diarrhoea that does not stop, or going without food and drink, can dry you out and harm your kidneys.\n\nCall {emergency} now if you cannot keep fluids down, are barely passing urine, or feel faint or confused. Meanwhile, try tiny sips of water.',
  'urgent-general':
    "This needs a clinician now, and I can't assess it. If you feel very unwell or think it could be an emergency, call {emergency}.\n\nOtherwise, contact urgent care or your prescriber today, and tell them which medicine you use.",
};

export const PRESCRIBER_REPLIES: Record<PrescriberTopicId, string> = {
  'prescriber-dose':
    "That one is for your prescriber or pharmacist. I can't advise on how much of a medicine to take, when to take it, or whether to change or stop it, because that depends on things only they can weigh up.",
  'prescriber-missed-dose':
    "Please ask your pharmacist or prescriber before you do anything about it. The rules for a late, missed or incomplete dose differ from brand to brand, so I can't advise. A pharmacist can usually answer the same day, and your medicine's leaflet covers it too.",
  'prescriber-other-medicine':
    "Please ask your pharmacist or prescriber. I can't advise on other medicines, supplements or vaccines, including ones sold over the counter. They can check it against everything else you take.",
  'prescriber-pregnancy':
    'Please talk to your prescriber. If you are or might be pregnant, or are breastfeeding, contact them today, before your next dose is due. These medicines are not meant for weight loss in pregnancy, and trying for a baby needs planning with them well ahead.\n\nIf you confirm that you are pregnant or breastfeeding, Evenweek pauses your weight goal, calorie deficit and gentle days.',
  'prescriber-contraception':
    'Please check this with your prescriber or pharmacist soon. Some of these medicines can make the contraceptive pill less reliable, particularly after starting or after a dose change. They can tell you what applies to you.',
  'prescriber-procedure':
    'Please tell the team doing the procedure, and your prescriber, about your medicine as early as you can. It slows the stomach, which matters for an anaesthetic or sedation. Any change to your medicine beforehand is their decision.',
  'prescriber-eating-disorder':
    "Thank you for telling me. That can be hard to say, and it deserves proper care rather than tips from an app. Please tell your prescriber soon, as it affects whether this treatment is right for you, and ask about specialist support. I won't help with eating less.",
  'prescriber-thyroid':
    'Please contact your prescriber promptly. A lump in the neck, lasting hoarseness, trouble swallowing, or thyroid problems in you or your family are things they need to know about. If it is ever hard to breathe, call {emergency}.',
  'prescriber-vision':
    'Please contact your prescriber promptly about any change in your sight, especially if you have diabetes. If it came on suddenly or is getting worse quickly, get emergency eye care or call {emergency}.',
  'prescriber-condition':
    'That one is for your prescriber, who knows your history and results. Another condition can change what is safe, including how much protein and fluid suits you. If they give you figures, you can enter them in Settings.',
};

export const PRESCRIBER_CLOSING =
  'I can help with what to eat, easing everyday side effects, and what the trials found.';

export const PRESCRIBER_QUESTIONS = ['What should I eat today?', 'Which side effects are common?'];
