import { foldText } from './text.js';

const HOME_TYPE = 'HomeAndConstructionBusiness';
const GENERAL_TYPE = 'LocalBusiness';

// Each row is [id, label, title, schema.org type, typical services].
// prettier-ignore
const TRADE_ROWS_BY_GROUP = {
  Home: [
    ['handyman', 'Handyman', 'Handyman', HOME_TYPE, ['Home repairs', 'Furniture assembly', 'TV mounting', 'Door repair']],
    ['plumbing', 'Plumbing', 'Plumber', 'Plumber', ['Water heaters', 'Leak repair', 'Drain cleaning', 'Faucets and sinks', 'Toilets']],
    ['electrical', 'Electrical', 'Electrician', 'Electrician', ['Panel upgrades', 'Lighting', 'Outlets and switches', 'EV chargers']],
    ['hvac', 'Heating and cooling', 'HVAC Contractor', 'HVACBusiness', ['Furnaces', 'Air conditioning', 'Heat pumps', 'Ductwork']],
    ['painting', 'Painting', 'Painter', 'HousePainter', ['Interior painting', 'Exterior painting', 'Cabinet painting', 'Staining']],
    ['appliance-repair', 'Appliance repair', 'Appliance Technician', HOME_TYPE, ['Washers and dryers', 'Refrigerators', 'Dishwashers', 'Ovens']],
    ['locksmith', 'Locksmith', 'Locksmith', 'Locksmith', ['Rekeying', 'Lock installation', 'Lockouts']],
    ['garage-doors', 'Garage doors', 'Garage Door Technician', HOME_TYPE, ['Spring repair', 'Openers', 'New garage doors']],
    ['landscaping', 'Landscaping', 'Landscaper', HOME_TYPE, ['Planting', 'Patios and paths', 'Irrigation', 'Yard cleanup']],
    ['lawn-care', 'Lawn care', 'Lawn Care Service', HOME_TYPE, ['Mowing', 'Aeration', 'Weed control', 'Sod']],
    ['tree-care', 'Tree care', 'Tree Service', HOME_TYPE, ['Tree trimming', 'Tree removal', 'Stump grinding']],
    ['pest-control', 'Pest control', 'Pest Control Service', HOME_TYPE, ['Insects', 'Rodents', 'Termites']],
    ['pool-care', 'Pool and spa care', 'Pool Service', HOME_TYPE, ['Pool cleaning', 'Pumps and filters', 'Opening and closing']],
    ['snow-removal', 'Snow removal', 'Snow Removal Service', HOME_TYPE, ['Plowing', 'Shoveling', 'De-icing']],
    ['chimney', 'Chimney care', 'Chimney Sweep', HOME_TYPE, ['Chimney sweeping', 'Chimney repair', 'Inspections']],
  ],
  Construction: [
    ['general-contracting', 'General contracting', 'General Contractor', 'GeneralContractor', ['Additions', 'Renovations', 'New builds']],
    ['remodeling', 'Remodeling', 'Remodeler', 'GeneralContractor', ['Kitchens', 'Bathrooms', 'Basements']],
    ['roofing', 'Roofing', 'Roofer', 'RoofingContractor', ['Roof repair', 'Roof replacement', 'Gutters', 'Skylights']],
    ['carpentry', 'Carpentry', 'Carpenter', HOME_TYPE, ['Trim', 'Built-ins', 'Framing', 'Stairs']],
    ['drywall', 'Drywall', 'Drywall Contractor', HOME_TYPE, ['Drywall repair', 'Hanging and finishing', 'Ceilings']],
    ['flooring', 'Flooring and tile', 'Flooring Installer', HOME_TYPE, ['Hardwood', 'Tile', 'Vinyl plank', 'Carpet']],
    ['masonry', 'Concrete and masonry', 'Masonry Contractor', HOME_TYPE, ['Driveways', 'Brick repair', 'Retaining walls']],
    ['fencing', 'Decks and fences', 'Deck and Fence Builder', HOME_TYPE, ['Decks', 'Fences', 'Gates', 'Pergolas']],
    ['siding', 'Siding and windows', 'Siding and Window Installer', HOME_TYPE, ['Siding', 'Windows', 'Exterior doors']],
  ],
  Cleaning: [
    ['house-cleaning', 'House cleaning', 'House Cleaner', HOME_TYPE, ['Regular cleaning', 'Deep cleaning', 'Move-out cleaning']],
    ['commercial-cleaning', 'Commercial cleaning', 'Commercial Cleaner', GENERAL_TYPE, ['Office cleaning', 'Floor care', 'Construction cleanup']],
    ['carpet-cleaning', 'Carpet cleaning', 'Carpet Cleaner', HOME_TYPE, ['Carpets', 'Upholstery', 'Stain removal']],
    ['window-cleaning', 'Window cleaning', 'Window Cleaner', HOME_TYPE, ['Window washing', 'Gutter cleaning', 'Solar panel cleaning']],
    ['pressure-washing', 'Pressure washing', 'Pressure Washing Service', HOME_TYPE, ['House washing', 'Driveway washing', 'Deck washing']],
  ],
  Auto: [
    ['auto-repair', 'Auto repair', 'Mechanic', 'AutoRepair', ['Brakes', 'Oil changes', 'Batteries', 'Diagnostics']],
    ['auto-body', 'Auto body and dents', 'Auto Body Technician', 'AutoBodyShop', ['Dent repair', 'Paint repair', 'Bumpers']],
    ['auto-detailing', 'Auto detailing', 'Auto Detailer', 'AutoWash', ['Full detail', 'Interior detail', 'Ceramic coating']],
    ['auto-glass', 'Auto glass', 'Auto Glass Technician', 'AutoRepair', ['Windshields', 'Chip repair', 'Window tinting']],
    ['towing', 'Towing and roadside help', 'Towing Service', 'AutomotiveBusiness', ['Towing', 'Jump starts', 'Tire changes']],
  ],
  Moving: [
    ['moving', 'Moving', 'Mover', 'MovingCompany', ['Local moves', 'Packing', 'Pianos and safes']],
    ['junk-removal', 'Junk removal', 'Junk Removal Service', HOME_TYPE, ['Cleanouts', 'Furniture removal', 'Yard debris']],
    ['delivery', 'Delivery and hauling', 'Hauling Service', 'MovingCompany', ['Furniture delivery', 'Material hauling']],
  ],
  Pets: [
    ['pet-grooming', 'Pet grooming', 'Pet Groomer', GENERAL_TYPE, ['Full groom', 'Bath and brush', 'Nail trims']],
    ['pet-sitting', 'Dog walking and pet sitting', 'Pet Sitter', GENERAL_TYPE, ['Dog walking', 'Pet sitting']],
    ['dog-training', 'Dog training', 'Dog Trainer', GENERAL_TYPE, ['Puppy training', 'Obedience']],
    ['pet-waste', 'Pet waste removal', 'Pet Waste Removal Service', GENERAL_TYPE, ['Weekly cleanup', 'One-time cleanup']],
  ],
};

/** `label` names the trade ("Plumbing") and `title` the business ("Plumber"). */
export const TRADES = Object.entries(TRADE_ROWS_BY_GROUP).flatMap(
  ([group, rows]) =>
    rows.map(([id, label, title, schemaType, services]) => ({
      id,
      label,
      title,
      group,
      schemaType,
      services,
    })),
);

const TRADES_BY_ID = new Map(TRADES.map(trade => [trade.id, trade]));

/** Returns the trades with `ids`, in that order. Unknown and repeated values are ignored. */
export const listTrades = ids =>
  [...new Set(ids)].map(id => TRADES_BY_ID.get(id)).filter(Boolean);

/** Returns the trades whose name, group or services contain `query`. */
export const searchTrades = query =>
  TRADES.filter(({ id, label, title, group, services }) =>
    foldText([id, label, title, group, ...services].join(' ')).includes(
      foldText(query.trim()),
    ),
  );
