exam: TOEIC
part: '7'
templates:
  - id: p7-bakery-expansion
    variantCount: 20
    parameters:
      origin:
        columns: [said, option]
        rows:
          - losing her job at an insurance firm | Being laid off
          - finding her grandmother's handwritten cookbook | Discovering family recipes
          - taking first prize in an amateur cake contest | Winning a competition
          - spending a summer touring Austria | Traveling abroad
          - attending a weekend course on sourdough | Taking a class
      location:
        columns: [said, option]
        rows:
          - in the main hall of the railway station | In a transportation hub
          - among the lecture halls of Wexcombe College | On a campus
          - on the ground floor of the Northfield Mall | In a shopping center
          - on the quay, facing the fishing boats | On the waterfront
          - just inside the entrance of Saint Anne's Hospital | In a medical facility
      novelty:
        columns: [said, option]
        rows:
          - have tables where people can sit and eat | It will provide seating.
          - teach customers to make their own bread | It will hold lessons.
          - churn its own ice cream | It will make frozen desserts.
          - show paintings by people from the area | It will exhibit local art.
          - stock pans, whisks, and rolling pins | It will sell kitchen tools.
      difficulty:
        columns: [said, option]
        rows:
          - finding skilled people willing to start at four in the morning | Recruiting staff
          - convincing a bank to lend her the money | Securing a loan
          - getting the town's approval for the building work | Obtaining permits
          - replacing the site's old pipes | Updating the plumbing
          - dividing her days between two places | Managing her time
    passage: |
      **Local bakery rises to the occasion**

      WEXCOMBE (April 4) — When Odile Marchand opened Golden Crust eight years ago, she had one oven and no employees. She had decided to become a baker after {{origin.said}}. Today her shop on Bridge Street serves six hundred customers a day, and next month she will open a second one.

      The new shop will be located {{location.said}}. "I looked at a dozen sites, and this one was clearly the best," she says. It will sell the same breads and cakes as the original, but it will also {{novelty.said}}, something that the Bridge Street shop has never had room to do.

      Getting ready has not been easy. According to Ms. Marchand, the hardest part has been {{difficulty.said}}. Nevertheless, she is confident that everything will be in place for the opening on May 6, when the first hundred visitors will receive a free loaf.
    questions:
      - stem: What led Ms. Marchand to become a baker?
        correct: '{{origin.option}}'
        distractors:
          - Receiving an oven as a gift
        distractorsFrom: origin.option
        explanation: Le texte dit **« {{origin.said}} »**, ce que « {{origin.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Where will the new shop be?
        correct: '{{location.option}}'
        distractors:
          - On Bridge Street
        distractorsFrom: location.option
        explanation: Le texte dit **« {{location.said}} »**, ce que « {{location.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How will the new shop differ from the first?
        correct: '{{novelty.option}}'
        distractors:
          - It will sell cakes.
        distractorsFrom: novelty.option
        explanation: Le texte dit **« {{novelty.said}} »**, ce que « {{novelty.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What has been Ms. Marchand's greatest challenge?
        correct: '{{difficulty.option}}'
        distractors:
          - Attracting enough visitors
        distractorsFrom: difficulty.option
        explanation: Le texte dit **« {{difficulty.said}} »**, ce que « {{difficulty.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-survey-results-memo
    variantCount: 20
    parameters:
      response:
        columns: [said, option]
        rows:
          - we cut it from forty questions to ten | It was shorter.
          - you did not have to give your name this time | It was anonymous.
          - everyone who took part received a movie ticket | There was a reward.
          - it could be filled in on a phone for the first time | It worked on mobile devices.
          - we left it open for a month instead of a week | More time was allowed.
      strength:
        columns: [said, option]
        rows:
          - the kindness of the people on your teams | Their colleagues
          - how well you are paid | Their salaries
          - the chance to move up to more senior roles | Promotion opportunities
          - being right in the center of town | The office location
          - the generous number of days off | Their vacation allowance
      weakness:
        columns: [said, option]
        rows:
          - your computers are old and slow | Equipment is outdated.
          - you hear about important decisions too late | Communication is poor.
          - the building is too hot in summer and too cold in winter | The temperature is uncomfortable.
          - there is too much to do in the time available | Workloads are heavy.
          - the cafeteria serves the same dishes every week | Meals lack variety.
      volunteer:
        columns: [said, option]
        rows:
          - add your name to the list outside my office | Use a sign-up sheet
          - have a word with your own manager | Speak to a supervisor
          - send me a paragraph explaining why | Write a short statement
          - leave a message at extension 330 | Make a phone call
          - come to one of the lunchtime briefings in Room 2 | Attend an information session
    passage: |
      **MEMO**

      **To:** All staff, Ardent Insurance
      **From:** Colette Dubois, Human Resources

      Thank you to everyone who completed this year's employee survey. The response rate was 88 percent, our highest ever, probably because {{response.said}}.

      The results are largely positive. When asked what you like most about working here, the majority of you mentioned {{strength.said}}. We are pleased to hear it and will do our best to keep it that way.

      You also told us what needs attention. By far the most frequent complaint was that {{weakness.said}}. The management team takes this seriously and has asked a small working group to propose solutions by the end of March.

      The group still needs two more members, who may come from any department. It will meet for one hour each week. If you are interested, please {{volunteer.said}} by Friday. A full report on the survey will be published next month.
    questions:
      - stem: Why did more employees probably answer the survey?
        correct: '{{response.option}}'
        distractors:
          - It was published in March.
        distractorsFrom: response.option
        explanation: Le texte dit **« {{response.said}} »**, ce que « {{response.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What do employees value most?
        correct: '{{strength.option}}'
        distractors:
          - The weekly meetings
        distractorsFrom: strength.option
        explanation: Le texte dit **« {{strength.said}} »**, ce que « {{strength.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is the most common complaint?
        correct: '{{weakness.option}}'
        distractors:
          - The departments are too small.
        distractorsFrom: weakness.option
        explanation: Le texte dit **« {{weakness.said}} »**, ce que « {{weakness.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What should people do to join the working group?
        correct: '{{volunteer.option}}'
        distractors:
          - Publish a report
        distractorsFrom: volunteer.option
        explanation: Le texte dit **« {{volunteer.said}} »**, ce que « {{volunteer.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-event-planning-chat
    variantCount: 20
    parameters:
      occasion:
        columns: [said, option]
        rows:
          - mark the firm's twenty-fifth year | To celebrate an anniversary
          - say goodbye to Walter before he ends his career | To honor a retiring colleague
          - greet the team flying in from our Seoul office | To welcome visitors
          - collect donations for the children's hospital | To raise money
          - hand out the prizes for our top sellers | To present awards
      problem:
        columns: [said, option]
        rows:
          - they promised the same evening to another group | It was double-booked.
          - a burst pipe has flooded their dining room | It has water damage.
          - too many of their cooks and servers have left | It is short of staff.
          - the owners are shutting down for good | It is going out of business.
          - their remodeling won't be finished in time | It is being renovated.
      advantage:
        columns: [said, option]
        rows:
          - it charges ten dollars less per person | It is cheaper.
          - we could walk there from the office in five minutes | It is nearby.
          - it has a lovely terrace in the garden | It has outdoor space.
          - it has its own screen and microphones | It has audiovisual equipment.
          - there's room for everyone's cars | It has ample parking.
      task:
        columns: [said, option]
        rows:
          - tell everyone we invited about the new address | He can notify the guests.
          - get our deposit back from the Orchid Room | He can request a refund.
          - redo the plan of who sits where | He can revise a seating chart.
          - have the programs printed again | He can order new printed materials.
          - let the band know where to go | He can contact the musicians.
    passage: |
      **Nora Quinn (2:02 P.M.)**
      Hi, everyone. I need an update on next Friday's dinner to {{occasion.said}}. Are we all set?

      **Raj Patel (2:04 P.M.)**
      Not quite. The Orchid Room just called. They can't host us after all, because {{problem.said}}.

      **Nora Quinn (2:05 P.M.)**
      With eight days to go? What are our options?

      **Elise Moreau (2:07 P.M.)**
      The Granary is free that evening. I was there last month. It's about the same size, and in one way it's better: {{advantage.said}}.

      **Nora Quinn (2:08 P.M.)**
      Then let's book it before someone else does. Elise, please call them now. Someone will also have to {{task.said}}.

      **Raj Patel (2:09 P.M.)**
      My afternoon is wide open.

      **Nora Quinn (2:10 P.M.)**
      Perfect, thank you. Let's talk again tomorrow at nine and make sure that we haven't forgotten anything.
    questions:
      - stem: What is the purpose of the dinner?
        correct: '{{occasion.option}}'
        distractors:
          - To open a restaurant
        distractorsFrom: occasion.option
        explanation: Le texte dit **« {{occasion.said}} »**, ce que « {{occasion.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why is the Orchid Room unavailable?
        correct: '{{problem.option}}'
        distractors:
          - It is the wrong size.
        distractorsFrom: problem.option
        explanation: Le texte dit **« {{problem.said}} »**, ce que « {{problem.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Ms. Moreau say about the Granary?
        correct: '{{advantage.option}}'
        distractors:
          - It opened last month.
        distractorsFrom: advantage.option
        explanation: Le texte dit **« {{advantage.said}} »**, ce que « {{advantage.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: At 2:09 P.M., what does Mr. Patel imply when he writes, "My afternoon is wide open"?
        correct: '{{task.option}}'
        distractors:
          - He can attend the meeting at nine.
        distractorsFrom: task.option
        explanation: 'Dire que son après-midi est libre, c’est se proposer pour la tâche citée juste avant : **« {{task.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
  - id: p7-transit-article
    variantCount: 20
    parameters:
      destination:
        columns: [said, option]
        rows:
          - the terminals where international flights arrive | An airport
          - the arena where the city's soccer team plays | A stadium
          - the hotels and sands of Gull Bay | A beach resort
          - the classrooms and dormitories of Ellery State | A university
          - the factories and warehouses of Eastfield | An industrial zone
      delay:
        columns: [said, option]
        rows:
          - diggers uncovered the remains of an ancient wall | A historical discovery was made.
          - the builders stopped work in a dispute over pay | There was a strike.
          - the river overflowed onto the site | There was a flood.
          - the firm supplying the rails went bankrupt | A supplier failed.
          - tests revealed errors in the signal software | A computer problem was found.
      feature:
        columns: [said, option]
        rows:
          - make almost no sound | They are quiet.
          - were assembled at a plant in Port Ellery | They were built locally.
          - have racks for up to ten bikes | They can carry bicycles.
          - run without anyone at the controls | They are driverless.
          - have no steps, so wheelchairs can roll straight on | They are accessible.
      concern:
        columns: [said, option]
        rows:
          - their customers no longer have anywhere to leave their cars | A loss of parking
          - the nearest stop is too far from their doors | The location of a station
          - their landlords are already asking for more money | Rising rents
          - nobody asked for their opinion on the route | A lack of consultation
          - the last tram of the day will leave too early | The operating hours
    passage: |
      **City to open new tram line**

      PORT ELLERY (September 8) — The city's long-awaited Green Line will carry its first passengers on October 1. The eleven-kilometer tram route will link the city center with {{destination.said}}, a trip that currently takes nearly an hour by bus.

      The line was supposed to open last spring, but work was held up when {{delay.said}}. Despite this, the project has stayed within its $210 million budget.

      Transit director Alma Reyes expects about 18,000 riders a day. She is especially pleased with the vehicles themselves, which {{feature.said}}. "People are going to love them," she said.

      Not everyone is satisfied. Some shop owners along Market Street say that {{concern.said}}. Ms. Reyes has promised to meet with them later this month.

      Rides will be free during the first week. After that, the fare will be the same as on city buses.
    questions:
      - stem: What will the Green Line serve?
        correct: '{{destination.option}}'
        distractors:
          - A bus factory
        distractorsFrom: destination.option
        explanation: Le texte dit **« {{destination.said}} »**, ce que « {{destination.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why did the opening have to be postponed?
        correct: '{{delay.option}}'
        distractors:
          - The budget was exceeded.
        distractorsFrom: delay.option
        explanation: Le texte dit **« {{delay.said}} »**, ce que « {{delay.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is indicated about the trams?
        correct: '{{feature.option}}'
        distractors:
          - They will always be free.
        distractorsFrom: feature.option
        explanation: Le texte dit **« {{feature.said}} »**, ce que « {{feature.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What are some shop owners unhappy about?
        correct: '{{concern.option}}'
        distractors:
          - The price of fares
        distractorsFrom: concern.option
        explanation: Le texte dit **« {{concern.said}} »**, ce que « {{concern.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-founder-interview
    variantCount: 20
    parameters:
      purpose:
        columns: [said, option]
        rows:
          - see where their money goes each month | Track their spending
          - pick up Italian, Korean, or Arabic | Learn a language
          - decide what to cook for the week | Plan their meals
          - stick to a running or workout routine | Exercise regularly
          - find a plumber or electrician nearby | Locate tradespeople
      mistake:
        columns: [said, option]
        rows:
          - taking on twenty people before there was any income | He hired too quickly.
          - releasing the application while it was still full of bugs | He launched an unfinished product.
          - charging three times as much as his rivals | He set prices too high.
          - pouring half of his funds into billboards | He overspent on advertising.
          - trying to enter ten countries at once | He expanded abroad too soon.
      turn:
        columns: [said, option]
        rows:
          - a famous actress praised the application to her fans | A celebrity's recommendation
          - its main rival suddenly shut down | A competitor's closure
          - it was featured on the evening news | Television coverage
          - the team gave the application a completely new look | A redesign
          - a phone maker agreed to promote it | A business partnership
      advice:
        columns: [said, option]
        rows:
          - Talk to the people who use your product every day | Listening to customers
          - Find someone who has done it before and learn from them | Getting a mentor
          - Take your weekends off, or you will burn out | Making time to rest
          - Do one thing well instead of five things badly | Keeping a narrow focus
          - Never rely on a handshake when you can have a contract | Putting agreements in writing
    passage: |
      **Five minutes with Kenji Arata**

      Kenji Arata is the founder of Pocketwise, a mobile application that helps people {{purpose.said}}. Launched three years ago, it now has two million users.

      Success did not come at once. Mr. Arata admits that his biggest early mistake was {{mistake.said}}. "It nearly finished us," he says. "We had enough cash left for about six weeks."

      The company's luck changed when {{turn.said}}. Within a month, downloads had increased tenfold, and investors who had ignored his calls began calling him.

      Pocketwise now has forty-five employees and has just moved to larger offices in Vancouver. Asked what he would tell someone starting a company today, Mr. Arata does not hesitate: "{{advice.said}}. I wish somebody had told me that."

      Mr. Arata will be speaking at the Pacific Founders Forum on November 9. Tickets are available on our Web site.
    questions:
      - stem: What does the application help users do?
        correct: '{{purpose.option}}'
        distractors:
          - Contact investors
        distractorsFrom: purpose.option
        explanation: Le texte dit **« {{purpose.said}} »**, ce que « {{purpose.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What error did Mr. Arata make?
        correct: '{{mistake.option}}'
        distractors:
          - He ignored some calls.
        distractorsFrom: mistake.option
        explanation: Le texte dit **« {{mistake.said}} »**, ce que « {{mistake.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What caused downloads to increase?
        correct: '{{turn.option}}'
        distractors:
          - A move to Vancouver
        distractorsFrom: turn.option
        explanation: Le texte dit **« {{turn.said}} »**, ce que « {{turn.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What does Mr. Arata advise?
        correct: '{{advice.option}}'
        distractors:
          - Renting large offices
        distractorsFrom: advice.option
        explanation: Le texte dit **« {{advice.said}} »**, ce que « {{advice.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-tour-brochure
    variantCount: 20
    parameters:
      fame:
        columns: [said, option]
        rows:
          - the thousands of puffins that nest on its cliffs | Its birdlife
          - the ruins of a twelfth-century fortress | A historic site
          - the naturally warm pools along its shore | Its hot springs
          - the sharp blue cheese made on its farms | A food product
          - the baskets that its people weave by hand | A traditional craft
      guide:
        columns: [said, option]
        rows:
          - was born and raised there | The guide is a native of the island.
          - has published three books about it | The guide is an author.
          - speaks English, French, and German | The guide is multilingual.
          - used to command a fishing boat | The guide is a former captain.
          - has led our walks for thirty years | The guide is very experienced.
      included:
        columns: [said, option]
        rows:
          - a picnic of sandwiches and fruit | A meal
          - the use of a bike for the afternoon | A bicycle rental
          - a bus from your hotel to the pier | Ground transportation
          - a framed picture of your group | A souvenir photograph
          - the loan of a waterproof jacket and boots | Protective clothing
      restriction:
        columns: [said, option]
        rows:
          - anyone under the age of eight | Young children
          - anyone who finds steep paths difficult | People with limited mobility
          - anyone bringing a dog | People with pets
          - anyone who feels ill on boats | People who get seasick
          - anyone carrying large suitcases | People with bulky luggage
    passage: |
      **Discover Selka Island in a day**

      Just forty minutes by ferry from the mainland, Selka Island is best known for {{fame.said}}. Our guided day trips run every Tuesday, Thursday, and Saturday from April to October.

      We leave Pier 3 at 8:30 A.M. and spend the morning exploring the island on foot with a guide who {{guide.said}}. After a break at noon, you will have three hours to yourself before the return crossing at 4:30 P.M.

      The price of $85 covers the ferry, the guided walk, and {{included.said}}. Groups are limited to fourteen people, so early booking is recommended.

      Trips go ahead in light rain. If the ferry is canceled, you may choose another date or receive your money back. Please note that this excursion is not suitable for {{restriction.said}}. For other tours, visit our office on Harbor Road.
    questions:
      - stem: What is Selka Island famous for?
        correct: '{{fame.option}}'
        distractors:
          - Its ferry museum
        distractorsFrom: fame.option
        explanation: Le texte dit **« {{fame.said}} »**, ce que « {{fame.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is indicated about the guide?
        correct: '{{guide.option}}'
        distractors:
          - The guide has an office on the island.
        distractorsFrom: guide.option
        explanation: Le texte dit **« {{guide.said}} »**, ce que « {{guide.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What is included in the price?
        correct: '{{included.option}}'
        distractors:
          - A second trip
        distractorsFrom: included.option
        explanation: Le texte dit **« {{included.said}} »**, ce que « {{included.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Who should not book the trip?
        correct: '{{restriction.option}}'
        distractors:
          - People traveling in April
        distractorsFrom: restriction.option
        explanation: Le texte dit **« {{restriction.said}} »**, ce que « {{restriction.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-new-director-announcement
    variantCount: 20
    parameters:
      role:
        columns: [said, option]
        rows:
          - recruitment, training, and staff welfare | Human resources
          - our budgets, accounts, and investments | Finance
          - our advertising and brand image | Marketing
          - our computer systems and networks | Information technology
          - our contracts and any court cases | Legal affairs
      employer:
        columns: [said, option]
        rows:
          - a company that flies passengers across Europe | At an airline
          - a group that runs luxury resorts | At a hotel chain
          - a firm that develops new medicines | At a pharmaceutical company
          - the national Ministry of Transport | At a government agency
          - a maker of cars and light trucks | At a vehicle manufacturer
      task:
        columns: [said, option]
        rows:
          - find ways for her department to spend less | Reduce costs
          - draw up her department's goals for the next five years | Prepare a long-term plan
          - combine her department's two teams into one | Merge some groups
          - decide which outside firms we should keep using | Review some vendors
          - rewrite her department's outdated handbook | Update a manual
      meeting:
        columns: [said, option]
        rows:
          - at 8 A.M. for coffee and croissants | By attending a breakfast
          - on screen from her home, to take your questions | By joining a video call
          - for our yearly five-kilometer run | By taking part in a race
          - as we plant trees in Miller Park | By helping with an outdoor project
          - for an evening of music at Carver Hall | By going to a concert
    passage: |
      **To:** All employees
      **From:** Martin Hale, President
      **Subject:** New director

      I am pleased to announce that Simone Achterberg will join Lumen Home on March 1 as the director responsible for {{role.said}}. She was selected from more than eighty candidates.

      Ms. Achterberg comes to us after twelve years with {{employer.said}}, where she earned a reputation for getting results while keeping her teams happy. Those of us who interviewed her were struck by her energy and her thoughtful questions.

      Her first task will be to {{task.said}}. I know that many of you have views on this subject, and she is eager to hear them.

      You will have a chance to meet her before she starts. On February 20, she will be joining us {{meeting.said}}. No reply is needed. Please join me in giving her a warm welcome and all the support that she needs in her first months.
    questions:
      - stem: Which department will Ms. Achterberg lead?
        correct: '{{role.option}}'
        distractors:
          - Home delivery
        distractorsFrom: role.option
        explanation: Le texte dit **« {{role.said}} »**, ce que « {{role.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Where did Ms. Achterberg work before?
        correct: '{{employer.option}}'
        distractors:
          - At a lighting store
        distractorsFrom: employer.option
        explanation: Le texte dit **« {{employer.said}} »**, ce que « {{employer.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What will Ms. Achterberg do first?
        correct: '{{task.option}}'
        distractors:
          - Interview eighty candidates
        distractorsFrom: task.option
        explanation: Le texte dit **« {{task.said}} »**, ce que « {{task.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: How can employees meet Ms. Achterberg on February 20?
        correct: '{{meeting.option}}'
        distractors:
          - By replying to the president
        distractorsFrom: meeting.option
        explanation: Le texte dit **« {{meeting.said}} »**, ce que « {{meeting.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-warranty-support-page
    variantCount: 20
    parameters:
      product:
        columns: [said, option]
        rows:
          - blender, toaster, and coffee maker | Kitchen appliances
          - drill, sander, and electric saw | Power tools
          - speaker, amplifier, and pair of headphones | Audio equipment
          - treadmill and rowing machine | Exercise equipment
          - printer, scanner, and photocopier | Office machines
      exclusion:
        columns: [said, option]
        rows:
          - the product has been dropped | When it was damaged in a fall
          - you bought the product from a previous owner | When it was purchased secondhand
          - another company has already tried to fix it | When it was repaired elsewhere
          - the product has been exposed to rain | When it got wet outdoors
          - the sticker with its serial number has been removed | When it cannot be identified
      step:
        columns: [said, option]
        rows:
          - unplug the product for a minute and switch it on again | Restart the product
          - view our short troubleshooting clips | Watch some videos
          - chat online with one of our experts | Consult a technician
          - read the last section of the booklet in the box | Check the manual
          - wipe any dust from the air vents | Clean a part
      delay:
        columns: [said, option]
        rows:
          - we are transferring our workshop to another city | A facility is relocating.
          - certain components are hard to obtain | Some parts are scarce.
          - many of our staff are taking their summer break | Employees are on vacation.
          - we have received twice as many requests as usual | Demand is high.
          - snowstorms are holding up trucks across the region | Weather is affecting transport.
    passage: |
      **Veltro Support: Returning a product for repair**

      Every Veltro {{product.said}} is guaranteed for two years from the date of purchase. If yours stops working during that time, we will repair it free of charge. Please note that the guarantee does not apply if {{exclusion.said}}.

      Many problems can be solved at home. Before sending anything to us, please {{step.said}}. If that does not help, fill in the repair form on this page, and we will e-mail you a prepaid shipping label. Pack the product carefully and include a copy of your receipt.

      Repairs normally take ten business days. At present, however, you should allow up to twenty, because {{delay.said}}. We will send you a message when your product is on its way back to you. If it cannot be repaired, we will replace it with the same model or a newer one.
    questions:
      - stem: What does Veltro most likely make?
        correct: '{{product.option}}'
        distractors:
          - Shipping labels
        distractorsFrom: product.option
        explanation: Le texte dit **« {{product.said}} »**, ce que « {{product.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: When is a product not covered?
        correct: '{{exclusion.option}}'
        distractors:
          - When it is a newer model
        distractorsFrom: exclusion.option
        explanation: Le texte dit **« {{exclusion.said}} »**, ce que « {{exclusion.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What should customers do first?
        correct: '{{step.option}}'
        distractors:
          - Ask for a new receipt
        distractorsFrom: step.option
        explanation: Le texte dit **« {{step.said}} »**, ce que « {{step.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Why are repairs taking longer than usual?
        correct: '{{delay.option}}'
        distractors:
          - A form is being revised.
        distractorsFrom: delay.option
        explanation: Le texte dit **« {{delay.said}} »**, ce que « {{delay.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
  - id: p7-store-team-chat
    variantCount: 20
    parameters:
      visit:
        columns: [said, option]
        rows:
          - go over last quarter's revenue with me | To review sales figures
          - show our store to the person who will replace her | To introduce her successor
          - make sure we're following the fire regulations | To carry out a safety check
          - ask some shoppers what they think of us | To gather customer feedback
          - give us the trophy for best branch | To present an award
      problem:
        columns: [said, option]
        rows:
          - there are boxes lying all over the back room | A storage area is untidy.
          - half the letters on our outdoor sign won't light up | A sign is faulty.
          - the new coats all have the wrong amounts on their tags | Some prices are incorrect.
          - the fitting room door has come off its hinges | A door is broken.
          - we have almost no paper bags left | A supply is running low.
      errand:
        columns: [said, option]
        rows:
          - unload the truck that's due at nine | Receive a delivery
          - show our new hire how everything works | Train a coworker
          - take the online orders to the post office | Mail some packages
          - work out who is on duty on which days next month | Prepare a schedule
          - phone the people whose alterations are ready | Call some customers
      idea:
        columns: [said, option]
        rows:
          - give the entrance a fresh coat of white | There is no time for painting.
          - move the sofas and desks in the staff room | There is no time to rearrange furniture.
          - count everything we have in stock | There is no time to take inventory.
          - put together a slide show about our year | There is no time to prepare a presentation.
          - dress the window mannequins for spring | There is no time to change a display.
    passage: |
      **Gwen Adair (8:31 A.M.)**
      Morning, everyone. The regional manager is coming at two today. She wants to {{visit.said}}.

      **Omar Siddiq (8:33 A.M.)**
      Today? I thought it was next week. The shop floor looks fine, but {{problem.said}}.

      **Gwen Adair (8:34 A.M.)**
      She changed her plans last night. Can you get that dealt with by noon?

      **Omar Siddiq (8:35 A.M.)**
      I think so, if someone covers my register for an hour.

      **Tess Lindqvist (8:37 A.M.)**
      I can, but only after ten. Before that, I have to {{errand.said}}.

      **Gwen Adair (8:38 A.M.)**
      That works. I was also wondering whether we should {{idea.said}} before she gets here.

      **Omar Siddiq (8:40 A.M.)**
      Let's not push our luck. We only have a few hours, and there are just three of us.

      **Gwen Adair (8:41 A.M.)**
      You're right. It can wait until next week.
    questions:
      - stem: Why is the regional manager coming?
        correct: '{{visit.option}}'
        distractors:
          - To cover a register
        distractorsFrom: visit.option
        explanation: Le texte dit **« {{visit.said}} »**, ce que « {{visit.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What problem does Mr. Siddiq mention?
        correct: '{{problem.option}}'
        distractors:
          - The shop floor is dirty.
        distractorsFrom: problem.option
        explanation: Le texte dit **« {{problem.said}} »**, ce que « {{problem.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What must Ms. Lindqvist do before ten?
        correct: '{{errand.option}}'
        distractors:
          - Meet the regional manager
        distractorsFrom: errand.option
        explanation: Le texte dit **« {{errand.said}} »**, ce que « {{errand.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: At 8:40 A.M., what does Mr. Siddiq mean when he writes, "Let's not push our luck"?
        correct: '{{idea.option}}'
        distractors:
          - There is no time to greet the manager.
        distractorsFrom: idea.option
        explanation: '**Push one’s luck** signifie « en demander trop » : il écarte l’idée de **« {{idea.said}} »**. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.'
  - id: p7-research-report
    variantCount: 20
    parameters:
      method:
        columns: [said, option]
        rows:
          - calling each of them once a month | Through telephone interviews
          - having them write down every purchase in a notebook | Through shopping diaries
          - watching how they behaved in stores | Through direct observation
          - analyzing the records from their store cards | Through loyalty program data
          - bringing them together to talk, eight at a time | Through group discussions
      factor:
        columns: [said, option]
        rows:
          - being greeted warmly by employees | Friendly staff
          - not having to stand in line to pay | Fast checkout
          - being able to bring things back without any argument | An easy return policy
          - finding the floors and shelves spotless | Cleanliness
          - never finding that an item has sold out | Product availability
      group:
        columns: [said, option]
        rows:
          - people who have finished their working lives | Retirees
          - people attending college | Students
          - people raising small children | Parents
          - people aged thirteen to seventeen | Teenagers
          - people in their forties and fifties | Middle-aged adults
      limit:
        columns: [said, option]
        rows:
          - all of the participants lived in the same region | It covered a limited area.
          - only supermarkets were included | It examined one type of store.
          - a retail chain paid for the work | Its funding may have caused bias.
          - a third of the participants quit before the end | Many people dropped out.
          - purchases made on the Internet were not counted | It ignored online shopping.
    passage: |
      **Study looks at what makes shoppers return**

      A report published this week by the Halvard Institute offers some surprises for store owners. Researchers spent a year studying 4,000 shoppers, gathering their data by {{method.said}}.

      Most retailers assume that low prices are what bring people back. In fact, the study found that the strongest influence is {{factor.said}}. The effect was seen in all kinds of shoppers, but it was greatest among {{group.said}}.

      "Small stores should find this encouraging," said lead author Dr. Miriam Osei. "They cannot beat the big chains on price, but this is something that they can control."

      Dr. Osei warns that the results should be treated with some caution, since {{limit.said}}. Her team hopes to address this in a second study, which will begin in January. The full report can be downloaded at no cost from the institute's Web site.
    questions:
      - stem: How was the information collected?
        correct: '{{method.option}}'
        distractors:
          - Through downloaded reports
        distractorsFrom: method.option
        explanation: Le texte dit **« {{method.said}} »**, ce que « {{method.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: According to the study, what most encourages shoppers to return?
        correct: '{{factor.option}}'
        distractors:
          - Low prices
        distractorsFrom: factor.option
        explanation: Le texte dit **« {{factor.said}} »**, ce que « {{factor.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: Among whom was the effect strongest?
        correct: '{{group.option}}'
        distractors:
          - Store owners
        distractorsFrom: group.option
        explanation: Le texte dit **« {{group.said}} »**, ce que « {{group.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
      - stem: What weakness of the study is mentioned?
        correct: '{{limit.option}}'
        distractors:
          - Its report is costly.
        distractorsFrom: limit.option
        explanation: Le texte dit **« {{limit.said}} »**, ce que « {{limit.option}} » reformule. « {{distractors[0]}} » reprend un mot du texte, mais ne répond pas à la question.
