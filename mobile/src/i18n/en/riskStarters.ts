/** The words of the starter drafts. Their ratings are in features/risk/starters.ts. */
export const riskStarters = {
  drafts: {
    aloft: {
      title: 'Work aloft',
      activity:
        'Cleaning, inspecting or repairing the mast, rigging, aerials or any place from which a person could fall.',
    },
    overSide: {
      title: 'Work over the side',
      activity:
        'Washing, polishing or painting the hull and windows from a track, stage or bosun’s chair.',
    },
    enclosedSpace: {
      title: 'Enclosed space entry',
      activity:
        'Entering a tank, void, chain locker or any other space with poor ventilation and a narrow way out.',
    },
    hotWork: {
      title: 'Hot work',
      activity: 'Welding, cutting, grinding or using a flame outside the workshop.',
    },
    bunkering: {
      title: 'Bunkering',
      activity: 'Taking on fuel or lubricating oil from a quay, truck or barge.',
    },
    tender: {
      title: 'Tender operations',
      activity: 'Launching, boarding, driving and recovering a tender, with crew or guests.',
    },
    mooring: {
      title: 'Mooring',
      activity: 'Handling lines, winches and fenders while berthing and leaving a berth.',
    },
  },
  hazards: {
    fall: {
      description: 'Fall from height',
      controls:
        'Issue a permit to work.\nInspect the harness and lines before use.\nStay clipped to a strong point, with a separate safety line.\nKeep an attendant on deck who knows the rescue plan.',
    },
    droppedTool: {
      description: 'Dropped tool strikes someone below',
      controls:
        'Put every tool on a lanyard, and hoist parts in a closed bag.\nRope off the deck beneath.\nThe attendant wears a helmet.',
    },
    aerials: {
      description: 'Radar, aerial or horn starts while someone is beside it',
      controls:
        'Isolate radars, transmitters and the horn, and tag their controls.\nThe officer of the watch confirms this before anyone climbs.',
    },
    motion: {
      description: 'Wind or wash swings the worker against the structure',
      controls:
        'Agree wind and sea limits beforehand, and stop when they are reached.\nRig a steadying line.\nThe attendant warns of passing traffic.',
    },
    drowning: {
      description: 'Fall into the water',
      controls:
        'Issue a permit to work, and never work while under way.\nWear a harness and a lifejacket.\nKeep an attendant on deck with a lifebuoy and line, and a means of recovery ready.',
    },
    gearFailure: {
      description: 'Track, chair or line gives way',
      controls:
        'Use only gear whose inspection is in date, and load-test it at deck level.\nSecure the safety line to a strong point of its own.\nProtect lines from sharp edges.',
    },
    propulsion: {
      description: 'Propeller, thruster or discharge starts near the worker',
      controls:
        'Tell the bridge and the engine room.\nIsolate and tag propulsion, stabilisers and nearby discharges.',
    },
    chemicals: {
      description: 'Cleaner or paint reaches eyes, skin or the sea',
      controls:
        'Read the safety data sheet, and wear gloves and goggles.\nTake only small amounts, in a tethered container.\nCheck that the port allows the work.',
    },
    atmosphere: {
      description: 'Too little oxygen, or toxic or flammable gas',
      controls:
        'Issue an entry permit.\nVentilate before and throughout the entry.\nTest at several levels with a calibrated meter, and again after each break.\nEach person wears a gas detector and leaves at its first alarm.',
    },
    rescue: {
      description: 'Someone collapses inside, and a rescuer follows unprotected',
      controls:
        'An attendant stays at the entrance, in contact with those inside and the bridge, and never enters.\nLay out breathing apparatus and a rescue line first.\nBrief the rescue team.',
    },
    inflow: {
      description: 'Liquid enters, or machinery starts, while the space is occupied',
      controls:
        'Close, lock and tag every valve and pump that serves the space.\nPost a notice at their controls.',
    },
    footing: {
      description: 'Slip or blow to the head in a dark, cramped space',
      controls:
        'Light the space with lamps that are safe in gas, and carry a spare.\nClear residue from the way in.\nWear a helmet and non-slip boots.',
    },
    fire: {
      description: 'Sparks or heat start a fire, here or in the next space',
      controls:
        'Issue a hot work permit.\nClear or cover whatever can burn, on both sides of the work.\nKeep a fire watch with an extinguisher until everything has cooled.\nRestore any isolated detectors afterwards.',
    },
    explosion: {
      description: 'Vapour or leaking gas explodes',
      controls:
        'Test for gas before and during the work.\nStop fuel transfers and painting.\nCheck hoses and flashback arresters, and secure cylinders upright.',
    },
    burns: {
      description: 'Burns, eye injury or electric shock',
      controls:
        'Wear a face shield, gauntlets and flame-resistant clothing.\nScreen the work from others.\nCheck cables and the return clamp, and keep the area dry.',
    },
    fumes: {
      description: 'Breathing fumes',
      controls:
        'Strip coatings from the area first.\nExtract fumes at their source, and wear a suitable respirator.',
    },
    overflow: {
      description: 'A tank overflows into the sea',
      controls:
        'Sound the tanks, and agree the quantity, rate and stop signal with the supplier.\nSlow down for topping up.\nPlug the scuppers, and keep the spill kit on deck.',
    },
    hose: {
      description: 'A hose or coupling fails',
      controls:
        'Inspect the hose and its seals, and start at a low rate.\nKeep a drip tray and a watchkeeper at the connection.\nTend the moorings, and drain the hose before disconnecting.',
    },
    ignition: {
      description: 'Fuel vapour ignites',
      controls:
        'Allow no smoking, flame or hot work.\nShow the bunkering signal, and close nearby doors and intakes.\nHave a foam extinguisher at hand.',
    },
    fuelContact: {
      description: 'Fuel splashes skin or eyes',
      controls:
        'Wear gloves, goggles and overalls.\nStand clear of vents, and keep eyewash nearby.',
    },
    lift: {
      description: 'The tender swings or drops during a lift',
      controls:
        'Check the crane, slings and lifting points.\nOne trained person directs, with steadying lines fore and aft.\nNobody stands under the load.\nLift only within the agreed sea state.',
    },
    boarding: {
      description: 'Someone falls or is crushed while boarding',
      controls:
        'Make the tender fast first.\nBoard one at a time with free hands, helped by crew.\nLight the platform at night.',
    },
    collision: {
      description: 'Collision or grounding',
      controls:
        'Use a qualified, rested driver who knows the route.\nKeep a safe speed and a lookout, and show lights at night.\nCheck in by radio on leaving and arriving.',
    },
    overboard: {
      description: 'Someone is thrown overboard or struck by the propeller',
      controls:
        'The driver wears the kill cord.\nEveryone stays seated and wears a lifejacket.\nStop the engine near anyone in the water.',
    },
    snapBack: {
      description: 'A line parts and snaps back',
      controls:
        'Inspect lines, and retire worn ones.\nTreat the whole mooring deck as a danger area, and keep guests off it.\nStand clear of lines under load, and report the strain to the bridge.',
    },
    winch: {
      description: 'A hand or foot is caught in a winch or a bight',
      controls:
        'Only trained crew work the winches: one drives, another tends the line.\nFlake lines down beforehand, and never stand in a bight.\nWear nothing loose.',
    },
    quay: {
      description: 'Someone falls or is crushed between vessel and quay',
      controls:
        'Nobody jumps ashore or fends off by hand or foot.\nUse line handlers ashore.\nWear a lifejacket at open rails.',
    },
    orders: {
      description: 'A misheard order leaves a line in the propeller',
      controls:
        'Brief the plan and test radios beforehand.\nRepeat each order back.\nReport lines clear of the water before engines or thrusters are used.',
    },
  },
} as const;
