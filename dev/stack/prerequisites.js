import which from 'which';

const PROGRAMS = {
  java: 'Java 17 or later, which runs the Firestore emulator',
  firebase: 'The Firebase CLI (npm install --global firebase-tools@14)',
};

export const assertPrerequisites = () => {
  const problems = Object.entries(PROGRAMS)
    .filter(([program]) => !which.sync(program, { nothrow: true }))
    .map(
      ([program, description]) =>
        `${description} is required, but "${program}" is not on PATH.`,
    );
  if (problems.length > 0) {
    throw new Error(problems.join('\n'));
  }
};
