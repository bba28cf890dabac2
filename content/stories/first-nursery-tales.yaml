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
    source: Jacobs, The Story of the Three Bears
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
      "Who is in my bed?" asks Baby Bear. | 熊宝宝问：“谁在我的床上？”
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
      Pig One makes his with straw. | 老大用稻草盖。
      A wolf blows, and down it comes! | 大灰狼一吹，房子就倒了！
      @ meadow wolf stick-house little-pig
      Pig Two makes his with sticks. | 老二用树枝盖。
      Oh no, it comes down, too! | 糟糕，它也倒了！
      @ meadow wolf anger brick-house little-pig
      They run to Pig Three's brick house. | 他们跑进了老三的砖房子。
      The wolf tries and tries, but he can't. | 大灰狼吹呀吹，就是吹不倒。
      @ cottage wolf surprise pot little-pig
      So he jumps down the chimney. | 他就从烟囱跳了下去。
      Oh, the water is hot, hot, hot! | 哎哟，锅里的水好烫，好烫！
      Out he runs. Goodbye, Wolf! | 他逃了出去。再见啦，大灰狼！
  - id: henny-penny
    title: Henny Penny
    translation: 母鸡潘妮
    level: short
    source: Jacobs, Henny-Penny
    scenes: |
      @ farm hen surprise tree
      Down comes a nut on Henny Penny's head. | 一颗果子掉在母鸡潘妮的头上。
      "Help! The sky is coming down!" | “救命！天要塌啦！”
      She runs to see the king. | 她跑去找国王。
      @ road hen rooster duck goose
      Rooster, Duck and Goose go, too. | 公鸡、鸭子和大鹅也一起去。
      @ forest fox hen duck goose
      They meet a fox. | 他们遇见了一只狐狸。
      "The king is in here," he says. | 狐狸说：“国王就在这里面。”
      @ cave fox rooster surprise hen
      Oh no, the fox just wants his dinner! | 不好，狐狸是想拿他们当晚饭！
      "Run!" says Rooster, and they all run. | 公鸡喊：“快跑！”大家拔腿就跑。
      @ farm hen sun
      Henny Penny stops and looks up. | 潘妮停下来，抬头一看。
      The sky is fine! | 天好好的呢！
  - id: three-billy-goats
    title: The Three Billy Goats
    translation: 三只山羊过桥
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
      One day, she lays a golden egg! | 一天，她下了一个金蛋！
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
      Old Mother Hubbard's dog wants a bone. | 哈伯德老妈妈的小狗想要骨头。
      She looks, but she has no bones. | 她找了找，一根也没有。
      @ market old-woman apple pear
      She goes out to get some fruit. | 她出门去买水果。
      @ cottage dog music flute old-woman
      She comes back, and he plays the flute! | 她回来一看，小狗在吹笛子！
      She goes out to get a hat. | 她出门去买帽子。
      @ cottage dog hat cat milk
      She comes back, and he feeds the cat! | 她回来一看，小狗在喂小猫！
      She goes out to get some shoes. | 她出门去买鞋子。
      @ cottage dog book old-woman heart
      She comes back, and he reads the news! | 她回来一看，小狗在看新闻！
      "What a dog!" she says. | 她说：“这只小狗真了不起！”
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
  - id: marys-lamb
    title: Mary's Little Lamb
    translation: 玛丽的小羊羔
    level: short
    source: Hale, Mary's Lamb
    scenes: |
      @ farm little-girl lamb
      Mary has a little white lamb. | 玛丽有一只雪白的小羊羔。
      Mary goes out, and he goes, too. | 玛丽出门，他也跟着去。
      @ road lamb little-girl book
      One day, he walks to school with Mary. | 一天，他跟着玛丽去上学。
      @ cottage lamb little-girl boy woman
      "Look, a lamb at school!" say the children. | 孩子们说：“看，小羊来上学啦！”
      They jump and play, and they don't read. | 他们又跳又闹，都不读书了。
      So the teacher puts him out. | 老师只好把他带了出去。
      @ meadow lamb tree
      He waits and waits on the grass. | 他在草地上等啊等。
      @ meadow lamb heart little-girl woman
      Out comes Mary, and up he runs! | 玛丽一出来，他就跑了过去！
      "He loves Mary so!" say the children. | 孩子们说：“他多爱玛丽呀！”
      "Yes," says the teacher. "Mary loves him, too." | 老师说：“是呀，玛丽也爱他。”
  - id: hares-little-house
    title: The Hare's Little House
    translation: 兔子的小房子
    level: short
    source: ATU 43
    scenes: |
      @ snow hare stick-house fox ice
      Hare has a warm little house. | 兔子有一座暖和的小房子。
      Fox has a house of ice. | 狐狸有一座冰房子。
      @ meadow hare tears fox stick-house
      Spring comes, and the ice is water. | 春天来了，冰化成了水。
      So Fox takes Hare's house. | 狐狸就抢了兔子的房子。
      @ meadow dog bear fox anger
      Dog and Bear come to help. | 狗和熊来帮忙。
      "I can eat you!" says Fox. They run. | 狐狸说：“我要吃了你们！”他们吓跑了。
      @ meadow rooster anger fox surprise
      Now Rooster comes, and he does not run. | 这时公鸡来了，他可不跑。
      "Get out, Fox! Here I come!" | “狐狸，快出来！我来啦！”
      @ meadow hare heart rooster stick-house
      Out runs Fox, and in goes Hare. | 狐狸逃了出去，兔子回到了屋里。
  - id: masha-and-bear
    title: Masha and the Bear
    translation: 玛莎和熊
    level: short
    source: Russian folk tale, Masha and the Bear
    scenes: |
      @ forest little-girl bear
      A big bear sees little Masha. | 一只大熊看见了小玛莎。
      "You can't go! Make my dinner!" | “你不许走！给我做晚饭！”
      @ cottage little-girl idea basket pancakes
      Masha makes pancakes and says, "Please, Bear." | 玛莎做好煎饼，说：“熊啊，求求你。”
      "Take this basket to my grandma." | “把这个筐送给我奶奶吧。”
      Shh! Masha gets in, under the pancakes. | 嘘！玛莎钻到了煎饼底下。
      @ road bear question basket
      On the road, the bear wants a pancake. | 半路上，熊想吃张煎饼。
      "I can see you!" says Masha. | 玛莎说：“我看见你啦！”
      "What good eyes!" says the bear. | 熊说：“她的眼睛可真尖！”
      @ village little-girl heart basket old-woman
      He puts the basket at Grandma's door. | 他把筐放在奶奶家门口。
      Out jumps Masha. "Hello, Grandma!" | 玛莎跳了出来：“奶奶，我回来啦！”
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
