// Small exports in the layouts of the fuel apps. Each has 3 refuels of 90 L that cost 180 in all,
// and uses 50 L on 1,000 km.

export const FUELIO_LOG_HEADER =
  '"Data","Odo (km)","Fuel (litres)","Full","Price (optional)","l/100km (optional)","latitude (optional)","longitude (optional)","City (optional)","Notes (optional)","Missed","TankNumber","FuelType","VolumePrice","StationID (optional)"';

export const FUELIO_FILE = `"## Vehicle"
"Name","Description","DistUnit","FuelUnit","ConsumptionUnit","ImportCSVDateFormat","Plate","Tank1Type","Tank2Type","FuelUnitTank2"
"Van","","0","0","0","yyyy-MM-dd","LK21 VAN","200","0","0"
"## Log"
${FUELIO_LOG_HEADER}
"2025-03-24 09:10","21000.0","30.0","1","60.0","5.0",,,"Harbour Road","Tyres checked","0","1","201","2.0","0"
"2025-03-14 17:45","20400.0","20.0","0","40.0",,,,"","","0","1","201","2.0","0"
"2025-03-04 08:05","20000.0","40.0","1","80.0",,,,"","","0","1","201","2.0","0"
"## CostCategories"
"CostTypeID","Name","priority","color"
"31","Versicherung","0",""
"32","Repairs","0",""
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Notes","Cost","isTemplate","isIncome"
"Annual premium","2025-03-20 10:00","0","31","Paid by card","420.5","0","0"
`;

export const FUELLY_FILE = `car_name, model, km/l,  odometer, km, litres, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude, brand
"Van","Transit",20,21000.0,600,30,2.0,50,2025-03-24,2025-03-24 20:00:00,"","Tyres checked",0,0,,,"Harbour Road"
"Van","Transit",0,20400.0,400,20,2.0,50,2025-03-14,2025-03-14 20:00:00,"","",0,1,,,""
"Van","Transit",0,20000.0,0,40,2.0,50,2025-03-04,2025-03-04 20:00:00,"","",0,0,,,""
`;

export const DRIVVO_FILE = `##Refuelling
"Odometer (km)","Date","Fuel","Price / L","Total cost","Volume","Filled tank completely","Second fuel","Price / L","Total cost","Volume","Filled tank completely" 2,"Third fuel","Price / L","Total cost","Volume","Filled tank completely" 3,"Fuel efficiency","Gas station","Reason","Notes"
"21000","2025-03-24 09:10:00","Diesel","2.0","60.0","30","Yes","","0","0","0","No","","0","0","0","No","20 km/L","Harbour Road","","Tyres checked"
"20400","2025-03-14 17:45:00","Diesel","2.0","40.0","20","No","","0","0","0","No","","0","0","0","No","","","",""
"20000","2025-03-04 08:05:00","Diesel","2.0","80.0","40","Yes","","0","0","0","No","","0","0","0","No","","","",""

##Service
"Odometer (km)","Date","Total cost","Type of service","Local service","Notes"
"20500","2025-03-20 10:00:00","95.5","Air filter","Mill Garage","Under warranty"
`;

export const SPRITMONITOR_FILE = `Datum;Km-Stand;Teil-Km;Spritmenge;Kosten;Währung;Tankart;Reifen;Strecken;Fahrweise;Kraftstoff;Bemerkung;Verbrauch;Tankstelle
24.03.2025;21000,00;600,00;30,00;60,00;"EUR";1;1;2;2;1;"Tyres checked";5,00;"Harbour Road"
14.03.2025;20400,00;400,00;20,00;40,00;"EUR";2;1;2;2;1;"";0,00;""
04.03.2025;20000,00;0,00;40,00;80,00;"EUR";3;1;2;2;1;"";0,00;""
`;

export const ROAD_TRIP_FILE = `ROAD TRIP CSV ",."
Version,Language
1500,en

FUEL RECORDS
Odometer (km),Trip Distance,Date,Fill Amount,Fill Units,Price per Unit,Total Price,Partial Fill,L/100km,Note,Location,Reset,Currency Code,Tank Number
20000,,2025-3-4 8:05,40,L,2,80,,,,,Reset,,0
20400,400,2025-3-14 17:45,20,L,2,40,Partial,5,,,,,0
21000,600,2025-3-24 9:10,30,L,2,60,,5,Tyres checked,Harbour Road,,,0

MAINTENANCE RECORDS
Description,Date,Odometer (km),Cost,Note,Location,Type,Subtype,Currency Code
Windscreen,2025-3-20,20500,310,Stone chip,,Service,Repair,

VEHICLE
Name,Odometer,Units,Notes,Tank Capacity,Tank Units,Home Currency
Van,km,L/100km,,,L,EUR

VALUATIONS
Type,Date,Odometer,Price,Notes,Flags
Purchase,2024-1-30,10,21000,,0
`;

type RefuelCells = Partial<
  Record<
    'date' | 'vehicle' | 'odometer' | 'volume' | 'price' | 'fullTank' | 'notes',
    string | number
  >
>;

/** Builds Sennight's own refuels file from raw cells. By default a row is a day and 500 km later. */
export function buildRefuelsCsv(rows: RefuelCells[]): string {
  const lines = rows.map((cells, index) =>
    Object.values({
      date: new Date(Date.UTC(2025, 2, 1 + index)).toISOString().slice(0, 10),
      vehicle: 'Van',
      odometer: 20_000 + index * 500,
      volume: 40,
      price: 80,
      fullTank: 'Yes',
      notes: '',
      ...cells,
    }).join(','),
  );
  const header = 'Date,Vehicle,Odometer (km),Volume (L),Total price (EUR),Full tank,Notes';
  return [header, ...lines].join('\n');
}
