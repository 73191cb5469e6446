export const BMX = {
  "Level 1: Safe start": {
    "Helmet and pads check": "Puts on a helmet, gloves, knee pads and elbow pads unaided, all snug and fastened.",
    "Bike check": "Checks tyres, brakes, chain, wheel nuts and bar ends with no reminder.",
    "Controlled stop": "Brakes from jogging speed and stops inside a marked box without skidding.",
    "Step off and run out": "Steps clear of a slowly rolling bike and stays on their feet.",
    "Park awareness": "Waits for a turn, looks both ways and crosses the park without cutting anyone's line.",
  },
  "Level 2: Bike control": {
    "Ready position": "Coasts ten metres standing, with level pedals, bent elbows and eyes ahead.",
    Slalom: "Weaves through five cones standing up, without touching one or putting a foot down.",
    "Track stand": "Balances on the spot for five seconds with both feet on the pedals, then rides off.",
    "Ride down a bank": "Rolls down a low bank in the ready position and rides away straight.",
    Pumping: "Keeps speed over three rollers without pedalling.",
    "Carve a bank": "Rides up, across and down a bank in one arc with level pedals.",
  },
  "Level 3: Wheels up": {
    "Front wheel lift": "Shifts the hips back to lift the front wheel over a stick without touching it.",
    "Rear wheel lift": "Scoops the back wheel over a stick without using a brake.",
    "Bunny hop": "Lifts the front wheel and then the back so that both are in the air, and rides away.",
    "Ride off a kerb": "Keeps the front wheel up off the edge and lands level, with both feet on the pedals.",
    "Drop in": "Rolls into a small quarter pipe without catching the sprocket, and rides across the flat.",
  },
  "Level 4: Air and balance": {
    Manual: "Coasts three metres on the back wheel without pedalling.",
    "Fakie and roll out": "Rolls backwards off a bank for two metres, then turns to ride away with no foot down.",
    "Fly out": "Jumps out of a quarter pipe, lands on the deck with both feet on the pedals and rides on.",
    "Jump a tabletop": "Clears the top of a small table and lands both wheels on the down slope.",
    "Bunny hop onto a ledge": "Gets both wheels onto a low ledge without clipping it, and rides off the end.",
  },
  "Level 5: Spins and grinds": {
    "Bunny hop 180": "Makes a half turn in the air, rolls backwards and turns out with no foot down.",
    "Quarter pipe air": "Turns with both wheels off the ramp, lands in the transition and rides away.",
    "Feeble grind": "Grinds a metre with the back peg and front tyre on a low ledge, and rides away.",
    "Double peg grind": "Grinds a metre on both pegs, hops off and rides away.",
    "X-up": "Turns the bars half a circle and back in the air with both hands on, and lands straight.",
  },
};
