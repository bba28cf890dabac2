id: first-nursery-tales
title: My First Nursery Tales
translation: 我的第一本童话
collection: first-stories
cover: {color: coral, sprites: [gingerbread-man, hen]}
stories:
  - id: enormous-turnip
    title: The Enormous Turnip
    translation: 拔萝卜
    level: short
    source: ATU 2044
    scenes: |
      @ farm old-man turnip
      Grandpa has a big, big turnip. | 老爷爷种了一个大大的萝卜。
      He pulls, but it does not move. | 他拔呀拔，拔不动。
      @ farm girl old-woman old-man turnip
      Grandma comes to help. | 老奶奶来帮忙。
      A little girl comes, too. | 小姑娘也来了。
      They pull, but it does not move. | 他们拔呀拔，还是拔不动。
      @ farm mouse cat dog turnip
      The dog and the cat help. | 小狗和小猫来帮忙。
      Then a little mouse comes. | 后来，小老鼠也来了。
      One, two, three, pull! | 一、二、三，拔！
      @ farm old-man mouse heart turnip
      Up comes the turnip! | 大萝卜拔出来啦！
      They all have turnip soup for dinner. | 晚饭时，大家一起喝萝卜汤。
  - id: gingerbread-man
    title: The Gingerbread Man
    translation: 姜饼人
    level: short
    source: ATU 2025
    scenes: |
      @ cottage old-woman gingerbread-man
      Grandma makes a gingerbread man. | 老奶奶做了一个姜饼人。
      He jumps up and runs away! | 他一下子跳起来，跑掉了！
      @ farm cow pig gingerbread-man
      "Stop!" say a cow and a pig. | 奶牛和小猪喊：“站住！”
      "You can't catch me!" he sings. | 他唱道：“你们抓不到我！”
      @ river gingerbread-man fox
      He comes to a river. | 他来到一条河边。
      Oh no, he can't swim! | 糟糕，他不会游泳！
      "Sit on my tail," says a fox. | 狐狸说：“坐到我的尾巴上来吧。”
      "Now sit on my nose." | “现在坐到我的鼻子上来吧。”
      @ river fox heart
      The fox opens his mouth. | 狐狸张开了嘴巴。
      Yummy! Goodbye, gingerbread man! | 真好吃！再见啦，姜饼人！
  - id: little-red-hen
    title: The Little Red Hen
    translation: 小红母鸡
    level: short
    source: English nursery tale, The Little Red Hen
    scenes: |
      @ farm hen cat duck pig
      A little red hen grows some wheat. | 小红母鸡要种麦子。
      "Who can help me?" she asks. | 她问：“谁来帮帮我？”
      "Not I," say Cat, Duck and Pig. | 小猫、小鸭和小猪都说：“我不来。”
      @ field hen wheat cat zzz
      She cuts the wheat and makes bread. | 她割下麦子，做起了面包。
      Her friends just play and sleep. | 朋友们只顾玩耍、睡觉。
      @ cottage hen bread duck pig
      "Who can help me eat it?" | “谁来帮我吃面包？”
      "I can!" they all say. | 他们都说：“我来！”
      @ cottage hen bread chick chick
      "Oh no," says the hen. | 母鸡说：“那可不行。”
      She eats it with her chicks. | 她和小鸡们把面包吃光了。
  - id: goldilocks
    title: Goldilocks and the Three Bears
    translation: 金发姑娘和三只熊
    level: short
    source: ATU 171
    scenes: |
      @ forest girl bear bear bear-cub
      Three bears go for a walk. | 三只熊出门去散步。
      Goldilocks goes into their house. | 金发姑娘走进了他们的家。
      @ cottage girl porridge porridge porridge
      One bowl of porridge is too hot. | 一碗粥太烫了。
      One is too cold. | 一碗粥太凉了。
      The little one is just right. | 小碗里的粥刚刚好。
      She eats it all up. | 她把粥吃了个精光。
      @ cottage girl zzz chair bed
      She sits on the little chair. Crack! | 她坐上小椅子，咔嚓！
      Then she sleeps in the little bed. | 接着，她在小床上睡着了。
      @ cottage girl surprise bear-cub bear
      The bears come home. | 三只熊回家了。
      "Who is in my bed?" asks Baby. | 熊宝宝问：“谁在我的床上？”
      Goldilocks jumps up and runs away. | 金发姑娘跳起来就跑。
  - id: three-little-pigs
    title: The Three Little Pigs
    translation: 三只小猪
    level: short
    source: ATU 124
    scenes: |
      @ meadow little-pig little-pig little-pig
      Three little pigs make three houses. | 三只小猪盖了三座房子。
      @ meadow wolf straw-house little-pig
      One house is made of straw. | 第一座是草房子。
      A wolf blows it down. | 大灰狼一吹，它就倒了。
      @ meadow wolf stick-house little-pig
      One house is made of sticks. | 第二座是木头房子。
      The wolf blows it down, too. | 大灰狼又把它吹倒了。
      @ meadow wolf anger brick-house little-pig
      The pigs run to the brick house. | 小猪们跑进了砖房子。
      The wolf can't blow it down. | 大灰狼怎么也吹不倒。
      @ cottage wolf surprise pot little-pig
      He jumps down the chimney. | 他从烟囱跳了下去。
      Splash! The water is hot! | 扑通！锅里的水好烫！
      He runs away and never comes back. | 他逃走了，再也不敢来了。
  - id: henny-penny
    title: Henny Penny
    translation: 母鸡潘妮
    level: short
    source: Jacobs, Henny-Penny
    scenes: |
      @ farm hen surprise tree
      A nut falls on Henny Penny's head. | 一颗果子掉在母鸡潘妮的头上。
      "The sky is falling!" she says. | 她说：“天要塌啦！”
      "I must tell the king." | “我得去告诉国王。”
      @ road hen rooster duck goose
      Rooster, Duck and Goose go with her. | 公鸡、鸭子和大鹅跟她一起去。
      @ forest fox hen duck goose
      They meet a fox. | 他们遇见了一只狐狸。
      "The king is in here," he says. | 狐狸说：“国王就在这里面。”
      @ cave fox rooster surprise hen
      But it is the fox's home! | 可那是狐狸的家！
      "Run!" cries Rooster, and they all run. | 公鸡大叫：“快跑！”大家拔腿就跑。
      @ farm hen sun
      Henny Penny gets home and looks up. | 潘妮回到家，抬头一看。
      The sky is fine! | 天好好的呢！
  - id: three-billy-goats
    title: The Three Billy Goats
    translation: 三只山羊嘎啦嘎啦
    level: short
    source: ATU 122E
    scenes: |
      @ river little-goat goat goat bridge
      Three goats want some green grass. | 三只山羊想去吃青草。
      But a troll lives under the bridge. | 可是桥下住着一个山怪。
      @ river little-goat bridge troll
      Trip, trap! Here comes the little goat. | 嘎啦，嘎啦！小山羊来了。
      "Don't eat me! My brother is bigger." | “别吃我！我哥哥比我大。”
      @ river goat bridge troll
      Trip, trap! Here comes the next goat. | 嘎啦，嘎啦！第二只山羊来了。
      "Wait for my big brother!" he says. | 他说：“等我的大哥吧！”
      @ river goat anger troll dizzy
      The big goat puts his head down. | 大山羊把头一低。
      Splash! The troll is in the water. | 扑通！山怪被顶进了水里。
      @ meadow little-goat goat goat
      The goats eat grass all day. | 三只山羊吃了一整天青草。
  - id: the-mitten
    title: The Mitten
    translation: 手套
    level: short
    source: Ukrainian folk tale, Rukavychka
    scenes: |
      @ snow old-man mitten mouse
      Grandpa drops his mitten in the snow. | 老爷爷的手套掉在了雪地里。
      "What a warm house!" says a mouse. | 小老鼠说：“多暖和的房子呀！”
      @ snow mitten frog rabbit fox
      A frog and a rabbit jump in. | 青蛙和兔子跳了进去。
      A fox gets in, too. | 狐狸也钻了进去。
      @ snow mitten bear
      "I am cold," says a big bear. | 大熊说：“我好冷。”
      "Come in, but sit still!" | “进来吧，可别乱动！”
      @ snow dog mitten rabbit surprise
      Then Grandpa's dog comes. Woof, woof! | 这时，老爷爷的狗来了。汪汪！
      All the animals run away. | 动物们全都跑了。
      @ snow old-man mitten dog
      Grandpa has his mitten again. | 老爷爷找回了他的手套。
  - id: speckled-hen
    title: The Speckled Hen
    translation: 小花鸡
    level: short
    source: Russian folk tale, Kurochka Ryaba
    scenes: |
      @ farm old-man old-woman hen golden-egg
      Grandpa and Grandma have a hen. | 老爷爷和老奶奶有一只小花鸡。
      One day, she lays a gold egg! | 一天，她下了一个金蛋！
      @ cottage old-man golden-egg old-woman
      Grandpa taps it, but it doesn't open. | 老爷爷敲呀敲，敲不开。
      Grandma taps it, but it doesn't open. | 老奶奶敲呀敲，也敲不开。
      @ cottage mouse golden-egg old-woman tears
      A mouse hits it with her tail. | 小老鼠的尾巴扫到了金蛋。
      It falls and breaks. | 金蛋掉下来，摔碎了。
      Grandpa and Grandma cry. | 老爷爷和老奶奶都哭了。
      @ farm hen egg old-man old-woman
      "Don't be sad," says the hen. | 小花鸡说：“别难过。”
      "Here is a white egg for breakfast!" | “给你们一个白白的蛋当早饭！”
  - id: old-woman-and-her-pig
    title: The Old Woman and Her Pig
    translation: 老奶奶和小猪
    level: short
    source: ATU 2030
    scenes: |
      @ road old-woman pig fence
      Grandma's pig won't jump over the fence. | 老奶奶的小猪不肯跳过栅栏。
      "Dog, push the pig!" No! | “小狗，去推小猪！”不去！
      @ road old-woman dog cow cat
      "Cow, push the dog!" No! | “奶牛，去推小狗！”不去！
      "Cat, pull the cow's tail!" | “小猫，去拉奶牛的尾巴！”
      "Give me some milk," says the cat. | 小猫说：“先给我点儿牛奶。”
      @ farm old-woman milk cat heart
      Grandma gives her some milk. | 老奶奶给她喝了牛奶。
      @ road cat cow dog pig
      The cat pulls the cow's tail. | 小猫去拉奶牛的尾巴。
      The cow pushes the dog. | 奶牛去推小狗。
      The dog pushes the pig. | 小狗去推小猪。
      @ village old-woman pig house
      The pig jumps, and they go home. | 小猪跳了过去，他们终于回家啦。
  - id: house-that-jack-built
    title: Jack's House
    translation: 杰克盖的房子
    level: short
    source: ATU 2035
    scenes: |
      @ village boy house sack
      This is the house that Jack builds. | 这是杰克盖的房子。
      This is the food in Jack's house. | 这是杰克房子里的粮食。
      @ cottage cat rat sack
      This is the rat that eats the food. | 这是偷吃粮食的老鼠。
      This is the cat that catches the rat. | 这是捉老鼠的猫。
      @ farm maid cow dog cat
      This is the dog that chases the cat. | 这是追猫的狗。
      This is the cow that bumps the dog. | 这是顶狗的奶牛。
      This is the girl who milks the cow. | 这是给奶牛挤奶的姑娘。
      @ village rooster music house boy
      This is the rooster that wakes them up. | 这是把大家叫醒的公鸡。
      Good morning, Jack! | 早上好，杰克！
  - id: three-little-kittens
    title: The Three Little Kittens
    translation: 三只小猫
    level: short
    source: Mother Goose, The Three Little Kittens
    scenes: |
      @ cottage cat black-cat white-cat tears
      Three little kittens are sad. | 三只小猫很伤心。
      "Mum, we can't find our mittens!" | “妈妈，我们的手套不见了！”
      "No mittens, no pie," says Mum. | 妈妈说：“找不到手套，就没有馅饼吃。”
      @ cottage cat black-cat white-cat gloves
      They look and look. Here they are! | 他们找呀找。找到啦！
      @ cottage cat black-cat white-cat pie
      They put them on and eat the pie. | 他们戴上手套吃馅饼。
      Oh no! Now the mittens are dirty. | 哎呀！手套弄脏了。
      @ garden cat white-cat bucket gloves
      The kittens wash them in warm water. | 小猫们用温水洗手套。
      "Look, Mum, they are clean!" | “妈妈你看，洗干净啦！”
      "What good kittens!" says Mum. | 妈妈说：“真是好孩子！”
  - id: mouse-wants-her-tail
    title: The Mouse Wants Her Tail
    translation: 小老鼠要尾巴
    level: short
    source: ATU 2034
    scenes: |
      @ cottage cat mouse tears
      A cat takes a mouse's tail. | 小猫抢走了小老鼠的尾巴。
      "Please give it back!" says the mouse. | 小老鼠说：“请还给我吧！”
      "Get me some milk," says the cat. | 小猫说：“给我拿牛奶来。”
      @ farm mouse cow
      "Get me some grass," says the cow. | 奶牛说：“给我拿青草来。”
      @ field mouse farmer bread
      "Get me some bread," says the farmer. | 农夫说：“给我拿面包来。”
      A kind baker gives her some bread. | 好心的面包师给了她面包。
      @ farm mouse farmer cow milk
      The farmer gives her some grass. | 农夫给了她青草。
      The cow gives her some milk. | 奶牛给了她牛奶。
      @ cottage mouse heart cat milk
      And the cat gives back her tail! | 小猫把尾巴还给了她！
  - id: rooster-and-bean
    title: The Rooster and the Bean
    translation: 公鸡和豆子
    level: short
    source: Russian folk tale, The Cockerel and the Bean
    scenes: |
      @ farm rooster beans hen
      Rooster eats too fast. | 公鸡吃东西太快了。
      Oh no, a bean is stuck! | 糟糕，一颗豆子卡住了喉咙！
      @ cottage hen woman
      Hen runs to get some butter. | 母鸡跑去要黄油。
      "I need milk," says the farmer's wife. | 农妇说：“我得先有牛奶。”
      @ meadow hen cow farmer
      "I need grass," says the cow. | 奶牛说：“我得先吃青草。”
      So Hen asks the farmer for grass. | 于是母鸡去找农夫要青草。
      @ farm hen milk butter
      Grass, milk, butter! Run, Hen, run! | 青草、牛奶、黄油！母鸡快跑呀！
      @ farm rooster music hen
      Down goes the bean, and Rooster sings. | 豆子滑下去了，公鸡又唱起了歌。
      Now he always eats slowly. | 现在他吃东西总是慢慢的。
  - id: mother-hubbard
    title: Old Mother Hubbard
    translation: 哈伯德老妈妈
    level: short
    source: Mother Goose, Old Mother Hubbard
    scenes: |
      @ cottage old-woman dog tears
      Old Mother Hubbard looks for a bone. | 哈伯德老妈妈想找根骨头。
      There is nothing for her poor dog. | 可怜的小狗什么吃的也没有。
      @ market old-woman apple pear
      She goes to buy him some fruit. | 她去给他买水果。
      @ cottage dog music flute old-woman
      She comes back. He's playing the flute! | 她回来一看，他在吹笛子！
      She goes to buy him a hat. | 她去给他买帽子。
      @ cottage dog hat cat milk
      She comes back. He's feeding the cat! | 她回来一看，他在喂小猫！
      She goes to buy him some shoes. | 她去给他买鞋子。
      @ cottage dog book old-woman heart
      She comes back. He's reading the news! | 她回来一看，他在看新闻！
      "What a dog!" she says. "Woof!" | 她说：“真是只神奇的狗！”“汪！”
  - id: goats-in-turnip-field
    title: The Goats in the Turnip Field
    translation: 萝卜地里的山羊
    level: short
    source: ATU 2015
    scenes: |
      @ field boy tears goat turnip
      Three goats jump into a turnip field. | 三只山羊跳进了萝卜地。
      The boy can't get them out. | 小男孩赶不出他们。
      He sits down and cries. | 他坐在地上哭了起来。
      @ field rabbit tears fox tears
      A rabbit tries, and a fox tries. | 兔子来试，狐狸也来试。
      They sit down and cry, too. | 他们也坐在地上哭了起来。
      @ field bee boy rabbit fox
      "I can help," says a bee. | 小蜜蜂说：“我来帮忙。”
      "You? You are too small!" | “你？你太小啦！”
      @ field bee goat surprise goat
      The bee flies into a goat's ear. Buzz! | 小蜜蜂飞进山羊的耳朵里。嗡！
      All the goats run out! | 山羊全都跑出来啦！
  - id: two-greedy-bear-cubs
    title: Two Greedy Little Bears
    translation: 两只笨狗熊
    level: short
    source: Hungarian folk tale, Two Greedy Bear Cubs
    scenes: |
      @ forest bear-cub cheese bear-cub
      Two little bears find some cheese. | 两只小熊捡到一块奶酪。
      They both want the big half. | 他们都想要大的一半。
      @ forest bear-cub fox cheese bear-cub
      "I can help," says a fox. | 狐狸说：“我来帮你们分。”
      She makes one big piece, one small. | 她分成了一块大的，一块小的。
      "His is too big!" says one bear. | 一只小熊说：“他的太大了！”
      @ forest fox heart cheese bear-cub
      So the fox eats a little. | 狐狸就咬了一口。
      "Now his is too big!" | “现在他的又太大了！”
      The fox eats again and again. | 狐狸咬了一口又一口。
      @ forest bear-cub tears bear-cub tears
      Now the two pieces are the same. | 现在两块一样大了。
      They are as small as ants! | 都只有蚂蚁那么大！
  - id: hares-little-house
    title: The Hare's Little House
    translation: 兔子的小房子
    level: short
    source: ATU 43
    scenes: |
      @ snow hare stick-house fox ice
      Hare has a house of wood. | 兔子有一座木头房子。
      Fox has a house of ice. | 狐狸有一座冰房子。
      @ meadow hare tears fox stick-house
      Spring comes, and the ice is water. | 春天来了，冰化成了水。
      So Fox takes Hare's house. | 狐狸就抢了兔子的房子。
      @ meadow dog bear fox anger
      Dog and Bear come to help. | 狗和熊来帮忙。
      Fox shouts, and they run away. | 狐狸一吼，他们就吓跑了。
      @ meadow rooster anger fox surprise
      Then Rooster comes. He is not afraid. | 这时公鸡来了。他可不怕。
      "Get out, Fox! Here I come!" | “狐狸，快出来！我来啦！”
      @ meadow hare heart rooster stick-house
      Fox runs, and Hare is home again. | 狐狸逃走了，兔子又回到了家。
  - id: masha-and-bear
    title: Masha and the Bear
    translation: 玛莎和熊
    level: short
    source: Russian folk tale, Masha and the Bear
    scenes: |
      @ forest little-girl bear
      Masha is lost, and a bear finds her. | 玛莎迷路了，一只熊发现了她。
      "Stay and cook for me!" he says. | 熊说：“留下来给我做饭！”
      @ cottage little-girl idea basket pie
      "Please take these pies to Grandma." | “请把这些馅饼送给我奶奶。”
      Then Masha hides in the basket. | 说完，玛莎躲进了筐里。
      @ road bear question basket
      On the road, the bear wants a pie. | 半路上，熊想吃个馅饼。
      "I can see you!" says Masha. | 玛莎说：“我看见你啦！”
      "What good eyes!" says the bear. | 熊说：“她的眼睛可真尖！”
      @ village little-girl heart basket old-woman
      He puts the basket at Grandma's door. | 他把筐放在奶奶家门口。
      Out jumps Masha. She is home! | 玛莎跳了出来。她到家啦！
  - id: mouse-tailor
    title: The Mouse Tailor
    translation: 老鼠裁缝
    level: short
    source: Finnish folk tale, The Mouse as the Cat's Tailor
    scenes: |
      @ workshop cat mouse scissors
      Cat takes some cloth to Mouse. | 小猫拿着一块布来找老鼠。
      "Please make me a coat." | “请给我做件外套。”
      @ workshop cat mouse coat
      On Monday, Cat asks, "Is it ready?" | 星期一，小猫问：“做好了吗？”
      "No coat, but I can make trousers." | “外套做不成了，可以做裤子。”
      @ workshop cat question mouse hat
      Tuesday comes. "No trousers, but a hat!" | 星期二到了。“裤子做不成了，做帽子吧！”
      Wednesday comes. "No hat, but a sock!" | 星期三到了。“帽子做不成了，做袜子吧！”
      @ workshop cat anger mouse surprise
      On Friday, there is no cloth at all. | 到了星期五，布一点儿也不剩了。
      Cat jumps, and Mouse runs. | 小猫扑过去，老鼠赶紧跑。
      And cats still run after mice today. | 直到今天，猫还在追老鼠呢。
