export const garage = {
  title: 'Garage',
};

export const garageSyncSubjects = { bowSetup: 'a bow setup' };
