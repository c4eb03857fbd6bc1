export const garage = {
  title: 'Garage',
};

export const garageSyncSubjects = {
  bowSetup: 'a bow setup',
  garageSettings: 'your default setup',
  sightMark: 'a sight mark',
  tuningLog: 'a tuning step',
};
