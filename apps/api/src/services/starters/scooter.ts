export const SCOOTER = {
  "Level 1: Safe start": {
    "Helmet and pads check": "Puts on a helmet, knee pads and elbow pads unaided, all snug and fastened.",
    "Scooter check": "Checks the clamp, headset, wheels, brake and bar ends with no reminder.",
    "Knee slide": "From a jog, drops onto both knee pads and slides to a stop, with the hands off the ground.",
    "Brake to a stop": "Presses the rear brake from jogging speed and stops inside a marked box without skidding.",
    "Park awareness": "Waits for a turn, looks both ways and crosses the park without cutting anyone's line.",
  },
  "Level 2: Rolling": {
    "Push and glide": "Pushes three times, then glides five metres with both feet on the deck.",
    Slalom: "Leans through five cones without touching one or putting a foot down.",
    "Ride down a bank": "Rolls down a low bank with bent knees and rides away straight.",
    "Carve a bank": "Rides up, across and down a bank in one arc with both feet on the deck.",
    Pumping: "Keeps speed over three rollers without pushing.",
  },
  "Level 3: First air": {
    "Bunny hop": "Lifts both wheels off the ground while rolling, and lands with both feet on the deck.",
    "Hop up a kerb": "Clears the edge with both wheels and rolls away on top.",
    "Drop in": "Rolls into a small quarter pipe with no help, and rides across the flat.",
    "Fly out": "Jumps out of a quarter pipe and rolls away on the platform with both feet on.",
    Manual: "Rolls two metres on the back wheel without the deck or brake dragging.",
  },
  "Level 4: Turns and grinds": {
    "Fakie and roll out": "Rolls backwards off a bank for two metres, then pivots to ride away with no foot down.",
    "Hop 180": "Makes a half turn in the air, lands rolling backwards and pivots out.",
    "X-up": "Turns the bars half a circle and back in the air with both hands on, and lands straight.",
    "Quarter pipe air": "Turns with both wheels off the ramp, lands in the transition and rides away.",
    "Feeble grind": "Grinds a metre with the deck on a low ledge and the front wheel on top, and rolls away.",
  },
  "Level 5: Whips and spins": {
    Tailwhip: "The deck makes a full circle round the bars, and both feet land on it to roll away.",
    Barspin: "The bars make a full circle in the air, and both hands catch them before the landing.",
    "50-50 grind": "Grinds a metre of a low rail with the deck along it, hops off and rolls away.",
    "Fly out 360": "Makes a full turn out of a quarter pipe and rolls away forwards.",
    Heelwhip: "The deck makes a full circle the opposite way to a tailwhip, and both feet land on it to roll away.",
  },
};
