export const SNOWBOARDING = {
  "Level 1: Safe start": {
    "Gear check": "Fits a helmet, wrist guards, boots and bindings unaided, and sets a loose board bindings down.",
    "Slope awareness": "Looks uphill before setting off, gives way to those below and stops at the side, in view.",
    "Safe falling": "Falls forwards onto forearms and backwards onto the seat, with fists closed and chin tucked.",
    "Getting up": "Stands up unaided with both feet strapped in and the board across the slope.",
    "Skate and glide": "With the front foot strapped in, pushes on the flat and glides five metres to a stop.",
  },
  "Level 2: Edges": {
    "Heel side slip": "Slips ten metres down a gentle slope on the heel edge, and stops when asked.",
    "Toe side slip": "Slips ten metres down a gentle slope on the toe edge, and stops when asked.",
    "Falling leaf": "Drifts left and right four times on one edge with no hand down.",
    Traverse: "Looks uphill, crosses the slope on one edge and steers uphill to stop.",
    "Ride a lift": "Gets on, rides and glides clear of a beginners' lift with no fall or help.",
  },
  "Level 3: Turns": {
    Garlands: "Steers towards the fall line and back three times on one edge, without stopping.",
    "Heel side turn": "Starts on the toe edge, passes through the fall line and finishes in control on the heels.",
    "Toe side turn": "Starts on the heel edge, passes through the fall line and finishes in control on the toes.",
    "Linked turns": "Joins six turns at an even speed with no stop or hand down.",
    "Quick stop": "Stops from riding speed within three board lengths of a signal, and stays standing.",
  },
  "Level 4: All mountain": {
    "Short turns": "Joins eight turns in rhythm inside a lane three metres wide.",
    "Carved turns": "Joins four turns that leave one thin line in the snow, with no skid.",
    "Switch turns": "Joins four turns with the other foot leading.",
    Ollie: "Springs off the tail so that the whole board leaves the snow, lands flat and rides away.",
    "Tail press": "Holds the nose off the snow for three metres, sets it down and rides away.",
  },
  "Level 5: First park": {
    "Park check": "Looks over the feature and its landing, signals the drop and clears the landing straight after.",
    "Straight air": "Takes off from a small jump, lands on the down slope and rides away with no hand down.",
    "50-50 on a box": "Rides the length of a low box with a flat base, and rides away straight.",
    "Indy grab": "The back hand holds the toe edge between the feet in the air, and lets go to ride away.",
    "Frontside 180": "Makes a half turn off a small jump, chest leading, and rides away switch.",
    "Boardslide on a box": "Slides a low box with the board across it, turns straight and rides away.",
  },
};
