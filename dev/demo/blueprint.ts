import type { Blueprint } from "../generator/blueprint";
import { DEMO_LOGINS, DEMO_PASSWORD } from "../logins";

// Every name here is made up.
const GROUPS = [
  [
    "Asha Nair",
    "Leo Fontaine",
    "Mia Kowalski",
    "Noah Adeyemi",
    "Isla Brennan",
    "Kai Tanaka",
    "Ruby Castillo",
    "Finn Larsen",
  ],
  [
    "Jonas Weber",
    "Amara Diallo",
    "Elio Romano",
    "Sofia Petrov",
    "Callum Reid",
    "Yuna Park",
    "Mateo Silva",
    "Freya Holm",
  ],
  ["Rohan Nair", "Tess Varga", "Omar Haddad", "Lena Novak", "Archie Doyle", "Nia Mensah", "Hugo Marín", "Ivy Chen"],
];
const BIRTH_YEARS = [2016, 2012, 2014];

export const demoBlueprint: Blueprint = {
  name: "Harbour Ramps Academy",
  timezone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
  seed: 7,
  password: DEMO_PASSWORD,
  weeks: 26,
  attemptsPerSkill: 10,
  staff: [DEMO_LOGINS.admin, DEMO_LOGINS.coach, { name: "Jess Lindqvist", email: "jess@demo.rollaway.test" }],
  groups: [
    { name: "Groms", discipline: 0, coach: 1, daysAgo: 0, time: "16:00", location: "Harbour Skatepark, mini ramp" },
    {
      name: "Park Team",
      discipline: 0,
      coach: 0,
      daysAgo: 0,
      time: "18:00",
      location: "Harbour Skatepark, street course",
    },
    { name: "BMX Crew", discipline: 1, coach: 1, daysAgo: 3, time: "17:00", location: "Dockside pump track" },
  ],
  athletes: GROUPS.flatMap((names, group) =>
    names.map((name, index) => ({
      name,
      group,
      birthYear: (BIRTH_YEARS[group] ?? 2015) + (index % 3),
      email: name === DEMO_LOGINS.athlete.name ? DEMO_LOGINS.athlete.email : undefined,
    })),
  ),
  parents: [
    { ...DEMO_LOGINS.parent, children: [0, 16] },
    { name: "Claire Fontaine", email: "claire@demo.rollaway.test", children: [1] },
    { name: "Marek Kowalski", email: "marek@demo.rollaway.test", children: [2] },
    { name: "Bisi Adeyemi", email: "bisi@demo.rollaway.test", children: [3] },
    { name: "Katrin Weber", email: "katrin@demo.rollaway.test", children: [8] },
    { name: "Samir Haddad", email: "samir@demo.rollaway.test", children: [18] },
  ],
  disciplines: [
    {
      name: "Skateboarding",
      levels: [
        {
          name: "Level 1",
          skills: [
            ["Foot brake", "Drags the back foot to a full stop without stepping off."],
            ["Tic-tac", "Ten swings of the nose that keep the board moving."],
            ["Kickturn", "Turns 180 on a bank and rides back down."],
            ["Drop in", "From the coping to the flat with both feet on."],
          ],
        },
        {
          name: "Level 2",
          skills: [
            ["Rock to fakie", "Front truck over the coping, then back in without hanging up."],
            ["Ollie", "All four wheels leave the ground while rolling."],
            ["Pop shove-it", "The board spins 180 and both feet land on it."],
            ["Frontside 180", "Board and body turn together and roll away fakie."],
          ],
        },
        {
          name: "Level 3",
          skills: [
            ["50-50", "Both trucks grind the ledge for a board's length."],
            ["Boardslide", "Slides the low rail and comes off straight."],
            ["Kickflip", "One full flip, caught and rolled away."],
          ],
        },
      ],
    },
    {
      name: "BMX",
      levels: [
        {
          name: "Level 1",
          skills: [
            ["Controlled stop", "Stops inside a marked box without skidding."],
            ["Track stand", "Stays still for five seconds with no foot down."],
            ["Pump a lap", "One lap of the track without pedalling."],
          ],
        },
        {
          name: "Level 2",
          skills: [
            ["Front wheel lift", "Lifts the front wheel onto a kerb."],
            ["Bunny hop", "Front wheel first, then the back, over a 10 cm bar."],
            ["Manual", "Three bike lengths on the back wheel."],
          ],
        },
        {
          name: "Level 3",
          skills: [
            ["Fakie rollout", "Rolls backwards off a bank and turns out."],
            ["180 hop", "Half a turn in the air, then a fakie rollout."],
            ["Feeble grind", "Back peg on the ledge and front wheel on top."],
          ],
        },
      ],
    },
  ],
};
