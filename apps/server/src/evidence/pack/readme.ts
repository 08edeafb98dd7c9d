export const README = `This is an evidence pack from Timekeeping.

people/NAME/timesheet.csv   The hours of each day, in the branch's local time. Any spreadsheet opens it.
people/NAME/records.jsonl   The punches, corrections, shifts, leave and approvals behind them. Times are UTC.
people/NAME/chain.jsonl     The audit trail, in which each entry's hash covers all the entries before it.
company/                    The same for the policies, time zones, holidays and locks.
manifest.json               The range, the people, the server's keys and the SHA-256 of each file.
manifest.jws                The server's signature of the manifest.

Records reach from 21 days before the range to 7 days after it, since hours depend on neighbouring days.

To check the signatures and chains and count the hours again, with no server:

    timekeeping verify THIS-FILE.zip
    timekeeping verify THIS-FILE.zip --receipts RECEIPTS.txt

Whoever holds the server's keys could write a whole false history. The receipts that a worker has saved from the app
show that. Nothing here proves where someone stood, or that a device's clock was right.
`.replaceAll('\n', '\r\n');
