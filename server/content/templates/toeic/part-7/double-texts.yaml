exam: TOEIC
part: '7'
templates:
  - id: p7-set-conference-schedule
    variantCount: 20
    parameters:
      novelty:
        columns: [said, option]
        rows:
          - every session will be broadcast live online | It can be followed remotely.
          - interpreters will be on hand for French speakers | Translation is offered.
          - young children can be left with qualified staff | Child care is available.
          - a free bus will run from the train station | Transportation is provided.
          - the day will close with a prize for the best new store | An award will be given.
      shop:
        columns: [said, option]
        rows:
          - novels, atlases, and dictionaries | A bookstore
          - boots, sandals, and sneakers | A shoe store
          - rings, necklaces, and bracelets | A jewelry store
          - dolls, puzzles, and building blocks | A toy store
          - guitars, violins, and keyboards | A music store
      workshop:
        columns: [said, option, link]
        rows:
          - making my storefront catch the eye of passersby | Ms. Arden's | Designing window displays
          - stopping people from walking out without paying | Mr. Bakshi's | Preventing theft
          - taking orders through a Web site | Ms. Cruz's | Selling on the Internet
          - getting better terms from my wholesalers | Mr. Dahl's | Negotiating with suppliers
          - persuading my best staff not to leave | Ms. Eze's | Keeping good employees
      criticism:
        columns: [said, option]
        rows:
          - it was hard to hear from the back of the room | The sound quality
          - the sandwiches ran out long before everyone had eaten | The amount of food
          - there were no signs to show us where to go | The lack of directions
          - it took forty minutes just to collect a badge | The check-in process
          - the building was freezing all day | The temperature
      request:
        columns: [said, option]
        rows:
          - send me the slides that were shown | Share presentation materials
          - give me proof of payment for my accountant | Provide a receipt
          - add me to the list for your monthly bulletin | Subscribe him to a newsletter
          - correct the spelling of my name in your records | Fix an error
          - put me in touch with the workshop leader | Connect him with a speaker
    passage: |
      **Northern Retail Forum: Saturday workshops**

      This year's forum will be held at the Aldwick Center on May 18. For the first time, {{novelty.said}}. All workshops last fifty minutes and are included in the registration fee. Seats cannot be reserved, so please arrive a few minutes before the start.

      | Time | Workshop | Leader |
      | --- | --- | --- |
      | 9:00 | Designing window displays | Ms. Arden |
      | 10:00 | Preventing theft | Mr. Bakshi |
      | 11:00 | Selling on the Internet | Ms. Cruz |
      | 2:00 | Negotiating with suppliers | Mr. Dahl |
      | 3:00 | Keeping good employees | Ms. Eze |

      ---

      **To:** Northern Retail Forum
      **From:** Colin Frazier
      **Subject:** Saturday's event

      Dear organizers,

      Thank you for a very worthwhile day. I run a small shop selling {{shop.said}}, and this was the first time that I had attended an event of this kind. I was only able to go to one workshop, but it alone was worth the trip. I came away with a page of ideas on {{workshop.said}}, and I have already started putting them into practice.

      I have just one criticism: {{criticism.said}}. Several people I spoke to during the day felt the same way, so you may want to think about this when planning next year's forum.

      Finally, could you {{request.said}}? I looked on your Web site but could not see any way of doing this myself. I certainly intend to come back next year, and I hope to bring my business partner with me.

      Best regards,
      Colin Frazier
    questions:
      - stem: What is new at this year's forum?
        correct: '{{novelty.option}}'
        distractors:
          - Seats can be reserved.
        distractorsFrom: novelty.option
        explanation: Le texte dit **« {{novelty.said}} »**, ce que « {{novelty.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What kind of business does Mr. Frazier run?
        correct: '{{shop.option}}'
        distractors:
          - An event agency
        distractorsFrom: shop.option
        explanation: Le texte dit **« {{shop.said}} »**, ce que « {{shop.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Whose workshop did Mr. Frazier attend?
        correct: '{{workshop.option}}'
        distractorsFrom: workshop.option
        explanation: 'Croise les deux textes : **« {{workshop.said}} »** correspond, dans le programme, à l’atelier **« {{workshop.link}} »**. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What does Mr. Frazier criticize?
        correct: '{{criticism.option}}'
        distractors:
          - The cost of the trip
        distractorsFrom: criticism.option
        explanation: Le texte dit **« {{criticism.said}} »**, ce que « {{criticism.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Mr. Frazier ask the organizers to do?
        correct: '{{request.option}}'
        distractors:
          - Invite his business partner
        distractorsFrom: request.option
        explanation: Le texte dit **« {{request.said}} »**, ce que « {{request.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-apartment-listings
    variantCount: 20
    parameters:
      included:
        columns: [said, option]
        rows:
          - a high-speed Web connection | Internet service is provided.
          - a weekly visit from a housekeeper | Cleaning is provided.
          - water, gas, and electricity | Utilities are covered.
          - entry to the Westmoor Fitness Club | Gym access is provided.
          - coverage against fire and theft | Insurance is provided.
      offer:
        columns: [said, option]
        rows:
          - their first four weeks at no charge | A rent-free period
          - the use of a van and two helpers for a day | Assistance with moving
          - a brand-new microwave oven | A kitchen appliance
          - a year of unlimited travel on local buses | A transit pass
          - dinner for two at the Westmoor Grill | A restaurant meal
      reason:
        columns: [said, option]
        rows:
          - my employer is sending me to its branch there | She is being transferred.
          - I have been accepted at the law school | She is going to study.
          - I want to be closer to my parents | She has family in the area.
          - I am opening my own hair salon there | She is starting a business.
          - I have stopped working and want a quieter life | She has retired.
      need:
        columns: [said, option, link]
        rows:
          - I want somewhere to grow my own flowers and vegetables | The one on Ash Street | Private garden
          - I need to keep both of my vehicles indoors | The one on Birch Road | Two-car garage
          - I do not own a bed, table, or sofa and do not want to buy any | The one on Cole Avenue | Fully furnished
          - I have always dreamed of seeing the waves from my window | The one on Dock Lane | Ocean view
          - I need an extra room to use as a home office | The one on Elm Court | Separate study
      question:
        columns: [said, option]
        rows:
          - whether I could bring my cat | The pet policy
          - how much I would have to pay up front as security | The deposit
          - how many square meters the apartment has | The size of the unit
          - whether there is a washing machine in the building | Laundry facilities
          - what the earliest date is that I could have the keys | The move-in date
    passage: |
      **Harlan Properties: apartments available in July**

      Harlan Properties has managed homes in Westmoor since 1988. All of our apartments have just been repainted, and in every case the rent includes {{included.said}}. Viewings can be arranged from Monday to Saturday. Anyone who signs a lease before June 15 will receive {{offer.said}}.

      | Address | Main feature | Monthly rent |
      | --- | --- | --- |
      | Ash Street | Private garden | $1,250 |
      | Birch Road | Two-car garage | $1,300 |
      | Cole Avenue | Fully furnished | $1,350 |
      | Dock Lane | Ocean view | $1,400 |
      | Elm Court | Separate study | $1,450 |

      ---

      **To:** Harlan Properties
      **From:** Maya Thornton
      **Subject:** Apartment search

      Hello,

      I saw your list of apartments and would like to arrange a viewing. I am moving to Westmoor this summer because {{reason.said}}, and I hope to stay for at least three years. I do not know the town well, so I have no preference as to neighborhood, and all of the rents that you list are within my budget.

      There is only one thing that really matters to me: {{need.said}}. One of your apartments seems ideal in that respect, and it is the only one that I would like to see. I will be in town on Friday, June 7, and could meet you at any time that afternoon.

      Before I make the trip, could you tell me {{question.said}}? The advertisement does not say. I can provide a reference from my current landlord if you need one.

      Thank you,
      Maya Thornton
    questions:
      - stem: What is true of all the apartments?
        correct: '{{included.option}}'
        distractors:
          - They were built in 1988.
        distractorsFrom: included.option
        explanation: Le texte dit **« {{included.said}} »**, ce que « {{included.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will tenants get if they sign before June 15?
        correct: '{{offer.option}}'
        distractors:
          - A choice of paint
        distractorsFrom: offer.option
        explanation: Le texte dit **« {{offer.said}} »**, ce que « {{offer.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why is Ms. Thornton moving?
        correct: '{{reason.option}}'
        distractors:
          - Her landlord is selling.
        distractorsFrom: reason.option
        explanation: Le texte dit **« {{reason.said}} »**, ce que « {{reason.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Which apartment will Ms. Thornton most likely visit?
        correct: '{{need.option}}'
        distractorsFrom: need.option
        explanation: 'Croise les deux textes : son besoin, **« {{need.said}} »**, correspond à **« {{need.link}} »** dans l’annonce. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What does Ms. Thornton ask about?
        correct: '{{question.option}}'
        distractors:
          - The need for a reference
        distractorsFrom: question.option
        explanation: Le texte dit **« {{question.said}} »**, ce que « {{question.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-printer-support
    variantCount: 20
    parameters:
      feature:
        columns: [said, option]
        rows:
          - responds to spoken commands | It is voice-controlled.
          - is built mostly from reused plastic | It is made of recycled material.
          - can run for hours without being plugged in | It has a battery.
          - folds and staples booklets by itself | It can assemble documents.
          - is small enough to fit in a drawer | It is compact.
      care:
        columns: [said, option]
        rows:
          - wipe the rollers with a dry cloth | Clean some parts
          - download the latest version of its program | Update the software
          - run off a sample sheet to check the colors | Print a test page
          - look over the cables for signs of wear | Inspect the cords
          - choose a new access code | Change a password
      business:
        columns: [said, option]
        rows:
          - animal hospital | At a veterinary clinic
          - firm of attorneys | At a law office
          - small guesthouse | At an inn
          - car repair shop | At a garage
          - language academy | At a school
      symptom:
        columns: [said, option, link]
        rows:
          - a sheet is stuck somewhere inside | Open the rear panel | Paper jam
          - it has used up all of its black and color supplies | Insert a new cartridge | Out of ink
          - it has lost its connection to our Wi-Fi | Restart the router | No network
          - the machine has become much too warm | Switch the printer off for an hour | Overheating
          - it has no room left to hold any more files | Delete stored jobs | Memory full
      document:
        columns: [said, option]
        rows:
          - this month's bills for our clients | Invoices
          - the cards asking people to our anniversary party | Invitations
          - the agreements that two new employees must sign | Contracts
          - next month's staff timetable | A work schedule
          - two hundred leaflets promoting our services | Advertising flyers
    passage: |
      **Quillon 500 printer: quick guide**

      Congratulations on your purchase. The Quillon 500 is our first model that {{feature.said}}. To keep it running well, we recommend that you {{care.said}} once a month.

      If something goes wrong, a code will appear on the screen. Most problems can be solved in a few minutes by following the table below.

      | Code | Meaning | What to do |
      | --- | --- | --- |
      | E1 | Paper jam | Open the rear panel |
      | E2 | Out of ink | Insert a new cartridge |
      | E3 | No network | Restart the router |
      | E4 | Overheating | Switch off for an hour |
      | E5 | Memory full | Delete stored jobs |

      ---

      **To:** Quillon Customer Support
      **From:** Denise Albright
      **Subject:** Problem with new printer

      Hello,

      Three weeks ago, I bought a Quillon 500 for the {{business.said}} where I work. It performed perfectly until this morning, when it suddenly stopped. A code flashed up briefly, but I did not have time to note it down. As far as I can tell, {{symptom.said}}. Unfortunately, a colleague has taken the guide home, so I do not know what I am supposed to do.

      The matter is fairly urgent, as I have to print {{document.said}} by tomorrow afternoon. We have no other printer, and the nearest copy shop is a half-hour drive away.

      Could someone please get back to me today? I tried your telephone line twice, but it was busy both times. I will be at my desk until six.

      Regards,
      Denise Albright
    questions:
      - stem: What is special about the Quillon 500?
        correct: '{{feature.option}}'
        distractors:
          - It has no screen.
        distractorsFrom: feature.option
        explanation: Le texte dit **« {{feature.said}} »**, ce que « {{feature.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are owners advised to do monthly?
        correct: '{{care.option}}'
        distractors:
          - Purchase a new guide
        distractorsFrom: care.option
        explanation: Le texte dit **« {{care.said}} »**, ce que « {{care.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Where does Ms. Albright work?
        correct: '{{business.option}}'
        distractors:
          - At a copy shop
        distractorsFrom: business.option
        explanation: Le texte dit **« {{business.said}} »**, ce que « {{business.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will Ms. Albright most likely be told to do?
        correct: '{{symptom.option}}'
        distractorsFrom: symptom.option
        explanation: 'Croise les deux textes : **« {{symptom.said}} »** décrit la panne **« {{symptom.link}} »**, dont le guide donne la solution. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What does Ms. Albright need to print?
        correct: '{{document.option}}'
        distractors:
          - Driving directions
        distractorsFrom: document.option
        explanation: Le texte dit **« {{document.said}} »**, ce que « {{document.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-staff-volunteering
    variantCount: 20
    parameters:
      purpose:
        columns: [said, option]
        rows:
          - help people from different departments get to know each other | To build ties among staff
          - honor the memory of the woman who started our firm | To pay tribute to a founder
          - thank the town for its help after our warehouse fire | To show gratitude to residents
          - make our name better known in the area | To raise the company's profile
          - mark our fiftieth year in business | To celebrate an anniversary
      supply:
        columns: [said, option]
        rows:
          - a packed lunch for each person | Food
          - a T-shirt and cap with our logo | Clothing
          - minibuses to take you there and back | Transportation
          - a short first-aid lesson the day before | Safety training
          - a check for each organization that we help | Donations
      absence:
        columns: [said, option]
        rows:
          - in bed with the flu | He was ill.
          - visiting clients in Singapore | He was on a business trip.
          - at home with our newborn daughter | He was on parental leave.
          - rushing to finish the annual report | He had a deadline.
          - at my brother's wedding | He was at a family celebration.
      project:
        columns: [said, option, link]
        rows:
          - putting young oaks and maples in the ground | At the north gate | Planting trees
          - sharing storybooks with five-year-olds | In the main lobby | Reading to children
          - chopping vegetables and making soup | In the cafeteria | Preparing meals
          - picking up litter along the shore | At the bus stop | Cleaning the beach
          - fixing brakes, chains, and pedals | At the loading dock | Repairing bicycles
      offer:
        columns: [said, option]
        rows:
          - bring my camera and record the day | Take photographs
          - write a piece about it for the staff magazine | Prepare an article
          - remind the people who have not answered you yet | Follow up with colleagues
          - have everyone over to my house afterward | Host a gathering
          - make a poster to put up by the elevators | Design a notice
    passage: |
      **To:** All staff
      **From:** Imogen Clarke
      **Subject:** Community Day

      On Friday, June 14, our offices will close so that everyone can spend the day helping a local organization. We started this tradition five years ago in order to {{purpose.said}}, and it has become a highlight of our calendar. You will be paid as usual, and the company will supply {{supply.said}}.

      Please choose one of these projects and let me know by May 31.

      | Project | Meeting place |
      | --- | --- |
      | Planting trees | North gate |
      | Reading to children | Main lobby |
      | Preparing meals | Cafeteria |
      | Cleaning the beach | Bus stop |
      | Repairing bicycles | Loading dock |

      ---

      **To:** Imogen Clarke
      **From:** Victor Anand
      **Subject:** Re: Community Day

      Hi Imogen,

      Thanks for organizing this again. I was sorry to miss last year's event, when I was {{absence.said}}, and everyone told me afterward what a good time they had had.

      It did not take me long to decide. Please put me down for the group that will be {{project.said}}. I did something similar as a student and really enjoyed it. If that group is already full, let me know, and I will have another look at the list.

      Also, I would be happy to {{offer.said}}, if that would be useful. I know that you have a lot to arrange, and it would be no trouble at all. Just tell me by the end of next week so that I have time to get ready.

      Best,
      Victor
    questions:
      - stem: Why was Community Day created?
        correct: '{{purpose.option}}'
        distractors:
          - To close an office
        distractorsFrom: purpose.option
        explanation: Le texte dit **« {{purpose.said}} »**, ce que « {{purpose.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will the company provide?
        correct: '{{supply.option}}'
        distractors:
          - Extra pay
        distractorsFrom: supply.option
        explanation: Le texte dit **« {{supply.said}} »**, ce que « {{supply.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why did Mr. Anand miss last year's event?
        correct: '{{absence.option}}'
        distractors:
          - He was still a student.
        distractorsFrom: absence.option
        explanation: Le texte dit **« {{absence.said}} »**, ce que « {{absence.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Where will Mr. Anand most likely meet his group?
        correct: '{{project.option}}'
        distractorsFrom: project.option
        explanation: 'Croise les deux textes : **« {{project.said}} »** désigne le projet **« {{project.link}} »**, dont le tableau donne le point de rendez-vous. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What does Mr. Anand offer to do?
        correct: '{{offer.option}}'
        distractors:
          - Shorten a list
        distractorsFrom: offer.option
        explanation: Le texte dit **« {{offer.said}} »**, ce que « {{offer.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-theater-season
    variantCount: 20
    parameters:
      work:
        columns: [said, option]
        rows:
          - fitting more comfortable chairs | It replaced its seating.
          - performing in towns across the country | It went on tour.
          - mending its leaking roof | It made building repairs.
          - running acting camps for teenagers | It taught young people.
          - searching for a new artistic director | It recruited a leader.
      group:
        columns: [said, option]
        rows:
          - the nurses and doctors on my ward | Hospital staff
          - the pupils in my final-year class | Students
          - the people who live in my apartment building | Her neighbors
          - my cousins, aunts, and uncles | Her relatives
          - the players in my hockey club | A sports team
      choice:
        columns: [said, option, link]
        rows:
          - see something that would make them laugh | September 6 | Comedy
          - see a story told through songs | September 27 | Musical
          - try to guess who committed the crime | October 18 | Murder mystery
          - see a play about real events from centuries ago | November 8 | Historical drama
          - watch classical dancing | November 29 | Ballet
      need:
        columns: [said, option]
        rows:
          - one of us uses a wheelchair | Step-free access
          - two of us have difficulty hearing | Listening devices
          - we would like to have dinner in the building first | A meal before the show
          - we will need somewhere to leave our suitcases | Luggage storage
          - we would like someone to call taxis for us afterward | Help getting home
      payment:
        columns: [said, option]
        rows:
          - phone you with my Visa number | By credit card
          - have my bank send the money to your account | By transfer
          - drop by with the amount in bills and coins | In cash
          - write a check and send it in an envelope | By mail
          - use the gift certificates that we were given | With vouchers
    passage: |
      **Marlowe Playhouse: fall season**

      After a summer spent {{work.said}}, the Marlowe Playhouse reopens in September with five new productions. All performances begin at 7:30 P.M., and tickets cost from $20 to $45. Members of our Playhouse Circle, who pay $50 a year, can book a week before the general public.

      | Opening date | Production | Type |
      | --- | --- | --- |
      | September 6 | Second Helpings | Comedy |
      | September 27 | Harbor Lights | Musical |
      | October 18 | The Locked Room | Murder mystery |
      | November 8 | The Last Queen | Historical drama |
      | November 29 | Snow Steps | Ballet |

      ---

      **To:** Marlowe Playhouse box office
      **From:** Ruth Kimani
      **Subject:** Group booking

      Hello,

      I would like to book twenty-four seats for {{group.said}}. We came to one of your shows two years ago and have been talking about it ever since.

      We took a vote on your new season, and most people said that they wanted to {{choice.said}}. We would like to come on the opening night of that production, and we would prefer to sit together if at all possible.

      I should mention that {{need.said}}. Please let me know whether you can help with this, as it may affect our plans.

      I understand that groups of twenty or more receive ten percent off the ticket price. Once you have confirmed the total, I will {{payment.said}}. You can reach me at this address or at 555-0163 on weekday mornings.

      With thanks,
      Ruth Kimani
    questions:
      - stem: What did the theater do during the summer?
        correct: '{{work.option}}'
        distractors:
          - It lowered its membership fee.
        distractorsFrom: work.option
        explanation: Le texte dit **« {{work.said}} »**, ce que « {{work.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: For whom is Ms. Kimani booking?
        correct: '{{group.option}}'
        distractors:
          - Box office employees
        distractorsFrom: group.option
        explanation: Le texte dit **« {{group.said}} »**, ce que « {{group.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: On what date does Ms. Kimani's group want to attend?
        correct: '{{choice.option}}'
        distractorsFrom: choice.option
        explanation: 'Croise les deux textes : **« {{choice.said}} »** renvoie au genre **« {{choice.link}} »**, dont le programme donne la date de première. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: What special need does Ms. Kimani mention?
        correct: '{{need.option}}'
        distractors:
          - A morning performance
        distractorsFrom: need.option
        explanation: Le texte dit **« {{need.said}} »**, ce que « {{need.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How does Ms. Kimani plan to pay?
        correct: '{{payment.option}}'
        distractors:
          - In ten installments
        distractorsFrom: payment.option
        explanation: Le texte dit **« {{payment.said}} »**, ce que « {{payment.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-set-office-supplies-order
    variantCount: 20
    parameters:
      delivery:
        columns: [said, option]
        rows:
          - this is the first time that you have bought from us | The customer is new.
          - you spent more than $750 | The order was large.
          - your address is within two miles of our depot | The customer is nearby.
          - you entered the code from our spring flyer | A promotion was used.
          - you belong to our Business Plus club | The customer is a member.
      service:
        columns: [said, option]
        rows:
          - take back empty ink cartridges for reuse | Recycling
          - produce business cards and brochures | Printing
          - lease photocopiers by the month | Equipment rental
          - advise on how to lay out your workspace | Office planning
          - fix laptops and tablets | Computer repair
      driver:
        columns: [said, option]
        rows:
          - hauled every box up four flights of stairs | The driver carried goods to an upper floor.
          - stayed to help us put the furniture together | The driver assisted with assembly.
          - got here on time in spite of the snowstorm | The driver was punctual.
          - came back to return a wallet that I had dropped | The driver brought back a lost item.
          - waited patiently until our meeting was over | The driver avoided interrupting them.
      item:
        columns: [said, option, link]
        rows:
          - all of the lights | $120 | Desk lamp
          - both of the seats | $340 | Swivel chair
          - the panel that we meant to write on in meetings | $85 | Whiteboard
          - the machine for destroying documents | $150 | Paper shredder
          - the set of drawers for our records | $210 | Filing cabinet
      closure:
        columns: [said, option]
        rows:
          - we will all be presenting our work at a client's office | The staff will be visiting a customer.
          - our walls are being given a new coat of color | The studio will be painted.
          - our street will be shut for a cycling race | A road will be closed.
          - we will be seeing job candidates all day | Interviews will be held.
          - the electricity in our building will be turned off | There will be a power outage.
    passage: |
      **Penhallow Office Supply: order 7731**

      **Customer:** Strand Design Studio
      **Delivered:** March 12

      | Item | Quantity | Total |
      | --- | --- | --- |
      | Desk lamp | 4 | $120 |
      | Swivel chair | 2 | $340 |
      | Whiteboard | 1 | $85 |
      | Paper shredder | 1 | $150 |
      | Filing cabinet | 1 | $210 |

      Thank you for your order. You have not been charged for delivery because {{delivery.said}}. Please check all goods on arrival and report any problems within seven days. Did you know that we now {{service.said}}? Ask your sales representative for details.

      ---

      **To:** Penhallow Office Supply
      **From:** Jonas Weber, Strand Design Studio
      **Subject:** Order 7731

      Dear Sir or Madam,

      Our order arrived yesterday, and I would like to thank your driver, who {{driver.said}}. That kind of service is rare these days.

      Unfortunately, when we unpacked everything, we found that {{item.said}} had been damaged, probably in transit. The rest of the order is in perfect condition. We do not want a replacement, as we have decided that we can manage without. Please simply refund the full amount shown on that line of the invoice. I have attached photographs, and we have kept the original packaging.

      If you wish to collect the damaged goods, any day next week would suit us except Wednesday, when {{closure.said}}. Please ask the driver to call half an hour before arriving so that someone can come down and open the door.

      Yours faithfully,
      Jonas Weber
    questions:
      - stem: Why was delivery free?
        correct: '{{delivery.option}}'
        distractors:
          - The goods arrived seven days late.
        distractorsFrom: delivery.option
        explanation: Le texte dit **« {{delivery.said}} »**, ce que « {{delivery.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What new service does Penhallow offer?
        correct: '{{service.option}}'
        distractors:
          - Sales training
        distractorsFrom: service.option
        explanation: Le texte dit **« {{service.said}} »**, ce que « {{service.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why does Mr. Weber praise the driver?
        correct: '{{driver.option}}'
        distractors:
          - The driver took photographs.
        distractorsFrom: driver.option
        explanation: Le texte dit **« {{driver.said}} »**, ce que « {{driver.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How much will Mr. Weber most likely be refunded?
        correct: '{{item.option}}'
        distractorsFrom: item.option
        explanation: 'Croise les deux textes : **« {{item.said}} »** désigne la ligne **« {{item.link}} »** de la facture. « {{distractors[0]}} » correspond à une autre ligne du document.'
        difficulty: 3
      - stem: Why is Wednesday inconvenient?
        correct: '{{closure.option}}'
        distractors:
          - Another order will be unpacked.
        distractorsFrom: closure.option
        explanation: Le texte dit **« {{closure.said}} »**, ce que « {{closure.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
