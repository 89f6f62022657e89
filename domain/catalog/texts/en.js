export default {
  unreadableRecordName: 'Unreadable record',
  positionTitles: {
    accountant: 'Accountant',
    'administrative-assistant': 'Administrative Assistant',
    cashier: 'Cashier',
    cook: 'Cook',
    'customer-service-agent': 'Customer Service Agent',
    driver: 'Driver',
    'maintenance-technician': 'Maintenance Technician',
    'marketing-specialist': 'Marketing Specialist',
    nurse: 'Nurse',
    'project-manager': 'Project Manager',
    'sales-associate': 'Sales Associate',
    'software-developer': 'Software Developer',
    'store-manager': 'Store Manager',
    teacher: 'Teacher',
    'warehouse-worker': 'Warehouse Worker',
  },
  facets: {
    adaptability: {
      name: 'Adaptability',
      description: 'Adjusts quickly when plans change.',
      levelDescriptions: [
        'Keeps to the old way after plans have changed.',
        'Adjusts only with repeated guidance.',
        'Follows a change once it is explained.',
        'Switches priorities quickly and keeps delivering.',
        'Prepares for change and helps others through it.',
      ],
      interviewQuestion: 'Tell me about a time your priorities changed at short notice. What did you do?',
    },
    communication: {
      name: 'Communication',
      description: 'Listens well and explains things clearly.',
      levelDescriptions: [
        'Leaves out key facts or does not listen.',
        'Often has to be asked to clarify or follow up.',
        'Gets routine information across clearly.',
        'Listens, checks understanding and adapts the message.',
        'Makes hard topics easy to follow, even in conflict.',
      ],
      interviewQuestion:
        'Describe a time you explained something difficult. How did you know you were understood?',
    },
    creativity: {
      name: 'Creativity',
      description: 'Finds new and useful ways to work.',
      levelDescriptions: [
        'Repeats an approach even when it is failing.',
        'Tries another way only when shown one.',
        'Offers workable ideas when asked.',
        'Proposes and tests ideas that improve the work.',
        'Creates solutions that others go on to adopt.',
      ],
      interviewQuestion:
        'Tell me about an idea of yours that improved how work was done. What was the result?',
    },
    'customer-focus': {
      name: 'Customer focus',
      description: 'Understands and meets customers’ needs.',
      levelDescriptions: [
        'Ignores or dismisses customers’ requests.',
        'Responds politely but leaves needs unresolved.',
        'Resolves ordinary requests with courtesy.',
        'Finds the real need and follows it through.',
        'Sees what customers need before they ask.',
      ],
      interviewQuestion:
        'Tell me about an unhappy customer you dealt with. What did you do, and how did it end?',
    },
    initiative: {
      name: 'Initiative',
      description: 'Acts without waiting to be asked.',
      levelDescriptions: [
        'Leaves obvious problems until told to act.',
        'Needs a prompt to start the next task.',
        'Starts routine work without being asked.',
        'Spots problems and takes them on unprompted.',
        'Prevents problems and sees improvements through.',
      ],
      interviewQuestion: 'Describe a problem you took on without being asked. What happened?',
    },
    'job-knowledge': {
      name: 'Job knowledge',
      description: 'Has the skills and know-how the job needs.',
      levelDescriptions: [
        'Cannot yet do the basic tasks without help.',
        'Does the basics but often needs guidance.',
        'Handles everyday tasks without help.',
        'Solves unusual cases and keeps skills current.',
        'Solves the hardest cases and teaches others.',
      ],
      interviewQuestion:
        'Walk me through the hardest task you have done in this kind of work. How did you learn it?',
    },
    judgment: {
      name: 'Judgment',
      description: 'Makes sound decisions from the facts.',
      levelDescriptions: [
        'Decides without checking facts or consequences.',
        'Overlooks risks unless someone points them out.',
        'Decides routine matters well and asks when unsure.',
        'Weighs the options and can explain each decision.',
        'Decides well under pressure and with few facts.',
      ],
      interviewQuestion:
        'Tell me about a decision you made without all the facts. How did you weigh the options?',
    },
    leadership: {
      name: 'Leadership',
      description: 'Gives direction and helps others do their best.',
      levelDescriptions: [
        'Avoids responsibility and gives no direction.',
        'Hands out tasks with little support or feedback.',
        'Sets clear expectations and follows up.',
        'Motivates people and gives timely feedback.',
        'Develops people who go on to lead others.',
      ],
      interviewQuestion:
        'Describe a time you led people through a difficult task. How did you keep them on track?',
    },
    productivity: {
      name: 'Productivity',
      description: 'Gets the expected amount of work done on time.',
      levelDescriptions: [
        'Regularly leaves most of the work unfinished.',
        'Meets targets only with close supervision.',
        'Completes the expected work in the usual time.',
        'Sets priorities well and often beats targets.',
        'Beats targets at peak times and speeds up the team.',
      ],
      interviewQuestion: 'Tell me about a day with more work than time. How did you decide what to do first?',
    },
    reliability: {
      name: 'Reliability',
      description: 'Shows up and keeps commitments.',
      levelDescriptions: [
        'Often misses commitments without notice.',
        'Keeps commitments only with reminders.',
        'Is on time and usually does what was agreed.',
        'Keeps commitments and flags delays early.',
        'Delivers critical work every time, unsupervised.',
      ],
      interviewQuestion: 'Tell me about a commitment that became hard to keep. What did you do?',
    },
    teamwork: {
      name: 'Teamwork',
      description: 'Works well with others toward a shared goal.',
      levelDescriptions: [
        'Withholds help or causes friction in the team.',
        'Cooperates only when asked to.',
        'Does a fair share and helps when needed.',
        'Offers help and shares information and credit.',
        'Brings people together and resolves disagreements.',
      ],
      interviewQuestion: 'Describe a disagreement with a colleague. How did you get the work done together?',
    },
    'work-quality': {
      name: 'Work quality',
      description: 'Delivers accurate, careful and complete work.',
      levelDescriptions: [
        'Delivers work that usually has to be redone.',
        'Makes repeated errors that others have to catch.',
        'Meets the standard, with occasional small errors.',
        'Checks the work and rarely needs a correction.',
        'Delivers work that others use as the example.',
      ],
      interviewQuestion: 'Tell me about a mistake you found in your own work. What did you change afterward?',
    },
  },
};
