import { CSV_TYPE, XLSX_TYPE } from "@yacht-charter/protocol";
import ExcelJS from "exceljs";

// Every name, address and figure here is invented.

export const YACHTS = `name,type,base,berths,cabins,changeover day,weekly price
Maestral,monohull,Zadar,8,3,Saturday,2940.00
Θάλασσα,catamaran,Corfu,10,4,Friday,7100.00
Güneş,gulet,Bodrum,12,6,Sunday,11800.50
`;

export const BOOKINGS = `yacht,start date,end date,status,client name,client phone,guests,base price,discount %,invoice number,invoiced,paid,notes
Maestral,2027-06-05,2027-06-12,confirmed,Željka Đurić,+385 98 555 0110,5,2940.00,0,7/2026,1470.00,1470.00,"Two dogs, one cat"
Maestral,2027-06-12,2027-06-19,confirmed,Søren Åberg,+45 55 50 01 11,8,2940.00,10,8/2026,2646.00,1200.00,
Θάλασσα,2027-09-03,2027-09-17,confirmed,Νίκος Ζαφείρης,,9,14200.00,5,,,,
Güneş,2027-04-18,2027-04-25,blocked,,,,,,,,,New rigging
`;

/** The same bookings, as a Croatian Excel saves them. */
export const BOOKINGS_AS_SAVED = [
  "\ufeffSeason 2027;;;;;;;;;;;;",
  ";;;;;;;;;;;;",
  "Yacht;Start Date;End Date;Status;Client Name;Client Phone;Guests;Base Price;Discount %;Invoice Number;Invoiced;Paid;Notes",
  "MAESTRAL ;05.06.2027.;12.06.2027.;Confirmed;Željka Đurić;+385 98 555 0110;5;2.940,00 €;0%;7/2026;1.470,00 €;1.470,00 €;Two dogs, one cat",
  "Maestral;12.06.2027.;19.06.2027.;Confirmed;Søren Åberg;+45 55 50 01 11;8;2.940,00 €;10%;8/2026;2.646,00 €;1.200,00 €;",
  ";;;;;;;;;;;;",
  "ΘΑΛΑΣΣΑ;03.09.2027.;17.09.2027.;CONFIRMED;Νίκος Ζαφείρης;;9;14.200,00 €;5%;;;;",
  "Güneş;18.04.2027.;25.04.2027.;Blocked;;;;;;;;;New rigging",
  "",
].join("\r\n");

export const csv = (text: string) => ({
  bytes: new TextEncoder().encode(text),
  mediaType: CSV_TYPE,
});

/** Written by another library than the one that reads it. */
export async function workbook(fill: (book: ExcelJS.Workbook) => void) {
  const book = new ExcelJS.Workbook();
  fill(book);
  return {
    bytes: new Uint8Array(await book.xlsx.writeBuffer()),
    mediaType: XLSX_TYPE,
  };
}

/** The same bookings with real dates, percentages and a formula, behind a sheet of notes. */
export const bookingsWorkbook = () =>
  workbook((book) => {
    book.addWorksheet("Read me").addRow(["Kept by the office"]);
    const sheet = book.addWorksheet("Season");
    const day = (date: string) => new Date(`2027-${date}`);
    // prettier-ignore
    sheet.addRows([
      BOOKINGS.split("\n")[0].split(","),
      ["Maestral", day("06-05"), day("06-12"), "confirmed", "Željka Đurić", "+385 98 555 0110", 5, 2940, 0, "7/2026", { formula: "H2/2", result: 1470 }, 1470, "Two dogs, one cat"],
      ["Maestral", day("06-12"), day("06-19"), "confirmed", "Søren Åberg", "+45 55 50 01 11", 8, 2940, 0.1, "8/2026", 2645.9999999999995, 1200],
      ["Θάλασσα", day("09-03"), day("09-17"), "confirmed", "Νίκος Ζαφείρης", null, 9, 14200, 0.05],
      ["Güneş", day("04-18"), day("04-25"), "blocked", ...Array(8).fill(null), "New rigging"],
    ]);
    sheet.getColumn("I").numFmt = "0%";
  });
