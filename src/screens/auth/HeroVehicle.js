import { VehicleScene } from '../../components/vehicles/VehicleScene.js';

export function HeroVehicle(vehicle) {
  return (
    <VehicleScene
      vehicle={vehicle}
      background="header"
      inset="6%"
      style={{ aspectRatio: 2.4, maxHeight: 220, width: '100%' }}
    />
  );
}
