/** The explanations that open when a rider taps a term. */
export const GLOSSARY = {
  ftp: {
    title: 'Functional threshold power (FTP)',
    text: 'The power you can hold for about an hour. Your zones, workout targets and training stress are all measured against it.',
  },
  np: {
    title: 'Normalized power (NP)',
    text: 'What the ride cost you, as if you had ridden it steadily. Surges count for more than they do in an average, because they tire you more.',
  },
  if: {
    title: 'Intensity factor (IF)',
    text: 'Normalized power as a share of your FTP. Under 0.75 is an endurance ride, 0.85 is hard work, and 1.00 is all you have for an hour.',
  },
  tss: {
    title: 'Training stress score (TSS)',
    text: 'How long and how hard, in one number. An hour at your FTP scores 100. Most riders recover from under 150 by the next day.',
  },
  wattsPerKg: {
    title: 'Watts per kilogram',
    text: 'Power divided by your weight. It decides how fast you climb, and compares riders of different sizes.',
  },
  zone2: {
    title: 'Zone 2',
    text: 'Riding at 55 to 75% of your FTP, easy enough to talk. It builds endurance with little fatigue, so most of your hours belong here.',
  },
  work: {
    title: 'Work',
    text: 'The energy you put into the pedals. One kilojoule of work costs your body about one kilocalorie of food.',
  },
  estimatedPower: {
    title: 'Estimated power',
    text: 'Worked out from your speed, the gradient and your weight. It cannot see wind or drafting, so trust the trend more than any one number. A power meter replaces it.',
  },
  ctl: {
    title: 'Fitness (CTL)',
    text: 'Your daily training stress, averaged over about six weeks. It rises slowly with steady riding; 3 to 5 points a week is a good pace.',
  },
  atl: {
    title: 'Fatigue (ATL)',
    text: 'Your daily training stress, averaged over about a week. It jumps after hard days and fades after a few easy ones.',
  },
  tsb: {
    title: 'Form (TSB)',
    text: 'Yesterday’s fitness minus yesterday’s fatigue. Above +5 you are fresh, from −10 to −30 you are building, and below −30 you are digging a hole.',
  },
  readiness: {
    title: 'Readiness',
    text: 'How recovered you are this morning: 40% HRV and 30% resting heart rate, each against your own last 30 nights, and 30% sleep score. It is a training guide, not a medical reading.',
  },
  sleepScore: {
    title: 'Sleep score',
    text: 'Half is how long you slept against your need. The rest is how much of your time in bed you were asleep, and your deep and REM sleep.',
  },
  hrv: {
    title: 'Heart rate variability (HRV)',
    text: 'How much the time between heartbeats varies overnight. Above your normal usually means well recovered. The ring estimates it, so compare it only with your own nights.',
  },
  restingHr: {
    title: 'Resting heart rate',
    text: 'Your lowest half hour of the night. A few beats above your normal can follow hard training, a late meal, alcohol or the start of a cold.',
  },
  temperature: {
    title: 'Skin temperature',
    text: 'How far last night was from your own normal. It is measured on your finger and is not your body temperature.',
  },
  spo2: {
    title: 'Blood oxygen (SpO₂)',
    text: 'The ring’s overnight average. It drops at altitude or when the ring is loose, and is not a medical reading.',
  },
  wakeWindow: {
    title: 'Wake window',
    text: 'The half hour near your target time that ends with light sleep, when waking feels easiest.',
  },
  compliance: {
    title: 'Compliance',
    text: 'How close a rep was to its target power, out of 100. Within 5% of the target counts as a hit.',
  },
} as const;

export type GlossaryTerm = keyof typeof GLOSSARY;
