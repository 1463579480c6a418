import { buildBackdatedHeaders } from './relativeTime.js';

const VEHICLES = {
  miata: {
    year: 1999,
    make: 'Mazda',
    model: 'Miata',
    nickname: 'Blue Streak',
    class: 'Spec Miata',
    vin: 'JM1NB3532X0104217',
    raceNumber: '42',
    bodyStyle: 'roadster',
    paintColor: '#3D8BE0',
    mileage: 150212,
    notes: 'Logbook is in the trailer door pocket. Third gear is notchy until the box is warm.',
    specs: {
      Engine: '1.8 L BP-4W',
      Oil: '5W-30 · 4.0 qt',
      Tires: '205/50R15',
      'Hot pressures': '36 front · 35 rear',
      Camber: '−3.2° front · −2.8° rear',
      'Lug torque': '80 lb-ft',
      'Weight with driver': '2,400 lb',
    },
  },
  bmw: {
    year: 1989,
    make: 'BMW',
    model: '325i',
    nickname: 'The Fridge',
    class: 'Class B',
    raceNumber: '318',
    bodyStyle: 'sedan',
    paintColor: '#E9ECE8',
    mileage: 212480,
    notes: 'Runs 1 h 55 min on a full tank.',
    specs: {
      Engine: '2.5 L M20B25',
      Oil: '15W-50 · 5.0 qt',
      Tires: '225/45R15',
      'Fuel capacity': '16.4 gal',
      'Lug torque': '80 lb-ft',
    },
  },
  truck: {
    year: 2016,
    make: 'Ford',
    model: 'F-150',
    trim: 'XLT',
    nickname: 'Tow rig',
    bodyStyle: 'truck',
    paintColor: '#C8402F',
    mileage: 98700,
    specs: {
      Engine: '3.5 L V6',
      Oil: '5W-30 · 6.0 qt',
      'Towing pressures': '40 front · 45 rear',
      'Hitch ball': '2 5/16 in',
    },
  },
};

/** Resolves to the created vehicles by key. */
export async function seedVehicles({ garageId, team }) {
  const vehicles = {};
  for (const [key, values] of Object.entries(VEHICLES)) {
    vehicles[key] = await team.dana.api.post(
      `/garages/${garageId}/vehicles`,
      values,
      buildBackdatedHeaders({ days: 730 }),
    );
  }
  return vehicles;
}
