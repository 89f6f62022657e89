// Each entry holds the text for a high rating and the text for a low one.

const EMPLOYEE_NOTES = {
  communication: {
    high: 'Handover notes are clear enough that nobody has to call back.',
    low: 'Tends to go quiet when a customer pushes back.',
  },
  'customer-focus': {
    high: 'Won back two regulars after a late delivery.',
    low: 'Keeps restocking while customers wait for help.',
  },
  initiative: {
    high: 'Reworked the pickup counter and cut the Saturday line in half.',
    low: 'Waits for head office before fixing small things.',
  },
  judgment: {
    high: 'Made the right call on staffing during the power cut.',
    low: 'Over-ordered for the promotion without checking last year.',
  },
  leadership: {
    high: 'Two people from this team are ready to be shift leads.',
    low: 'Puts off hard conversations for too long.',
  },
  'northside-cash-accuracy': {
    high: 'Till balanced on every shift this quarter.',
    low: 'Three differences at closing. We went over refunds again.',
  },
  productivity: {
    high: 'Keeps things moving at peak hours without rushing anyone.',
    low: 'Slows down a lot when two things need attention at once.',
  },
  reliability: {
    high: 'Never late, and covered two weekends at short notice.',
    low: 'Late to several opening shifts. We agreed on a later start.',
  },
  teamwork: {
    high: 'Showed both new starters around without being asked.',
    low: 'Often leaves the closing tasks to others.',
  },
};

const CANDIDATE_NOTES = {
  communication: {
    high: 'Explained a return policy simply, and checked that I followed.',
    low: 'Long answers that rarely reached the point.',
  },
  'customer-focus': {
    high: 'In the role play, asked what I needed before suggesting anything.',
    low: 'Went straight to the most expensive product in the role play.',
  },
  reliability: {
    high: 'Opened the store alone for two years in the last job.',
    low: 'Vague about weekend availability.',
  },
  teamwork: {
    high: 'Gave colleagues credit in every example.',
    low: 'Could not recall a time they helped a colleague.',
  },
};

export const NOTES_BY_KIND = {employee: EMPLOYEE_NOTES, candidate: CANDIDATE_NOTES};

export const COMMENTS_BY_KIND = {
  employee: {
    high: 'A very good quarter. Ready for more responsibility.',
    low: 'We set two goals together and will check in every other week.',
  },
  candidate: {
    high: 'I would be glad to have them on my floor.',
    low: 'Friendly, but would need a lot of coaching.',
  },
};
