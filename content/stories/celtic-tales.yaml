id: celtic-tales
title: Celtic Tales
translation: 凯尔特民间故事
collection: european-tales
cover: {color: purple, sprites: [elf, pot-of-gold]}
stories:
  - id: bruce-and-spider
    title: King Bruce and the Spider
    translation: 布鲁斯国王和蜘蛛
    level: medium
    source: Baldwin, Bruce and the Spider
    scenes: |
      @ cave king tears spider
      King Bruce of Scotland had lost six battles. | 苏格兰国王布鲁斯已经打了六次败仗。
      He lay hiding in a cave, listening to the rain. | 他躲在山洞里，躺着听雨声。
      "It's no use," he thought. "I give up." | 他想：“没用的，我放弃了。”
      @ cave king spider
      Above him, a spider was starting her web. | 他头顶上，一只蜘蛛正要结网。
      She swung towards the far wall, but she fell short. | 她朝对面的石壁荡过去，却没够着。
      She climbed up and tried again, and again. | 她爬上去，试了一次又一次。
      Bruce counted six tries. | 布鲁斯数着，一共六次。
      "Poor thing," he said. "You know how it feels." | 他说：“可怜的小家伙，你也知道这滋味了。”
      @ cave king surprise spider web
      But the spider got ready once more. | 可是蜘蛛又做好了准备。
      The king held his breath. | 国王屏住了呼吸。
      This time, the thread reached the wall and stuck! | 这一回，蛛丝够到石壁，粘住了！
      @ field king horse knight flag
      "Then I'll try a seventh time, too!" he cried. | 他叫道：“那我也要试第七次！”
      He called his men together, and this time they won. | 他重新召集人马，这一次，他们胜利了。
  - id: finn-and-giant
    title: Finn and the Scottish Giant
    translation: 芬恩和苏格兰巨人
    level: long
    source: Irish legend, The Giant's Causeway
    scenes: |
      @ beach giant stones troll
      Finn was the biggest giant in Ireland. | 芬恩是爱尔兰最高大的巨人。
      Every day, he and a giant in Scotland shouted rude things across the sea. | 他每天都和苏格兰的一个巨人隔着大海对骂。
      At last Finn built a road of rocks, so that he could go and fight. | 最后，芬恩用石头铺了一条路，要过去打一架。
      @ mountain giant surprise troll zzz
      Then he saw the other giant up close. | 这下，他从近处看清了那个巨人。
      He was twice as big as Finn! | 对方竟有他两个那么大！
      Finn ran home so fast that he lost a boot. | 芬恩没命地跑回家，连靴子都跑丢了一只。
      @ cottage giant woman idea bed
      "Help me, Una!" he cried to his wife. "He's coming!" | 他对妻子喊：“乌娜，救救我！他来了！”
      "Put on this baby's hat and get into bed," she said. | 乌娜说：“戴上这顶婴儿帽，躺到床上去。”
      Then she baked some bread, and she hid an iron pan inside one loaf. | 她烤了几个面包，在其中一个里藏了一口铁锅。
      @ cottage woman bread troll anger
      Bang, bang! "Where is Finn?" roared the Scottish giant. | 砰，砰！苏格兰巨人吼道：“芬恩在哪儿？”
      "He's out," said Una. "Have some of his favourite bread while you wait." | 乌娜说：“他出去了，你边等边尝尝他最爱吃的面包吧。”
      The giant took a bite and broke two teeth. | 巨人一口咬下去，崩掉了两颗牙。
      @ cottage giant bread woman troll
      "Is it too hard?" she asked. "The baby loves it." | 乌娜问：“太硬了吗？我们家宝宝可爱吃了。”
      She gave Finn a soft loaf, and he ate it in one bite. | 她递给芬恩一个软面包，芬恩一口就吞了。
      The visitor stared at the huge feet sticking out of the bed. | 客人瞪着伸出床外的那双大脚。
      "If that is the baby," he thought, "how big is the father?" | 他想：“宝宝都这么大，他爸爸得有多大呀？”
      @ beach troll surprise stones wave
      He ran all the way back to Scotland, pulling up the road behind him. | 他一口气逃回苏格兰，边跑边把身后的路拆了。
      You can still see the end of it, and it is called the Giant's Causeway. | 那条路的一头至今还在，人们叫它“巨人之路”。
  - id: salmon-of-knowledge
    title: The Salmon of Knowledge
    translation: 智慧鲑鱼
    level: medium
    source: Fenian Cycle, The Boyhood Deeds of Fionn
    scenes: |
      @ river old-man boy big-fish
      In an Irish river lived a magic salmon. | 爱尔兰的一条河里住着一条神奇的鲑鱼。
      The first person to taste it would know everything. | 第一个尝到它的人，就会无所不知。
      An old poet fished for it for seven years. | 一位老诗人钓了它七年。
      At last he caught it! | 他终于钓到了！
      @ forest boy fire fish
      "Cook it for me, Finn," he told his young pupil. | 他对小徒弟说：“芬恩，替我把它烤熟。”
      "But don't eat even one bite." | “可一口也不许吃。”
      Finn turned the fish carefully over the fire. | 芬恩小心地在火上翻着鱼。
      A hot drop fell on his thumb. Ouch! | 一滴热油溅到了他的拇指上。哎哟！
      He put the thumb in his mouth. | 他把拇指放进了嘴里。
      @ forest boy sparkles old-man question
      "Your eyes look different," said the poet. "Did you eat any?" | 诗人说：“你的眼神不一样了，你吃过鱼吗？”
      "No, sir. I only sucked my thumb." | “没有，老师，我只吮了一下拇指。”
      The old man sighed, and then he smiled. | 老人叹了口气，又笑了。
      "It was meant for you. Eat it all." | “它本来就该是你的，全吃了吧。”
      @ meadow young-man idea dog
      Finn grew up to be a great leader. | 芬恩长大后成了了不起的首领。
      Whenever he needed an answer, he bit his thumb. | 每当他需要答案，就咬一咬拇指。
  - id: leprechauns-gold
    title: The Leprechaun's Gold
    translation: 小矮妖的金子
    level: medium
    source: Jacobs, The Field of Boliauns
    scenes: |
      @ meadow young-man elf shoe
      Tom heard a tiny hammer tapping behind a bush. | 汤姆听见灌木后面有小锤子在叮叮地敲。
      It was a leprechaun, a little fairy shoemaker! | 是个小矮妖，专给仙子做鞋的！
      Tom grabbed him and said, "Show me your gold!" | 汤姆一把抓住他：“带我去找你的金子！”
      @ field young-man elf sunflower
      The little man led him to a field of yellow weeds. | 小矮妖把他带到一片长满黄花野草的田里。
      "Dig under that one," he said. | 他说：“就在那一棵底下，挖吧。”
      But Tom had no spade. | 可汤姆没带铁锹。
      @ field young-man ribbon sunflower elf
      So he tied a red ribbon around the plant. | 他就在那棵草上系了一根红带子。
      "Promise that you won't take it off." | “你保证不把它解下来。”
      "I promise," said the leprechaun politely, and Tom let him go. | 小矮妖有礼貌地说：“我保证。”汤姆便放了他。
      @ field young-man surprise ribbon ribbon
      Tom ran home and came back with a spade. | 汤姆跑回家，扛着铁锹回来了。
      The leprechaun had kept his promise. | 小矮妖果然说话算数。
      But now every plant in the field wore a red ribbon! | 可是现在，田里每一棵草都系着红带子！
      Tom walked slowly home, and somewhere a tiny voice was laughing. | 汤姆慢吞吞地走回家，不知哪儿有个细小的声音在笑。
  - id: children-of-lir
    title: The Children of Lir
    translation: 李尔的孩子们
    level: long
    source: Jacobs, The Fate of the Children of Lir
    scenes: |
      @ palace king girl boy little-boy
      King Lir had one daughter and three sons, and he loved them more than anything. | 李尔王有一个女儿和三个儿子，他爱他们胜过一切。
      This made their stepmother jealous. | 继母因此十分嫉妒。
      @ pond queen anger swan swan
      One hot day, she took them to swim in a lake. | 一个大热天，她带孩子们到湖里游泳。
      She raised her wand, and they became four white swans. | 她举起魔杖，孩子们就变成了四只白天鹅。
      "You will stay like this for nine hundred years," she said. | 她说：“你们要这样过九百年。”
      "Only the sound of a new bell will end it." | “只有新的钟声响起，魔法才会解除。”
      But she left them their voices. | 不过，她给他们留下了人的声音。
      @ pond king tears swan music
      When Lir came looking for them, a swan called, "Father!" | 李尔王来找孩子，一只天鹅叫道：“爸爸！”
      He sent the stepmother away and came to live by the lake. | 他赶走了继母，搬到湖边来住。
      The swans sang so sweetly that all who heard them forgot their troubles. | 天鹅的歌声那么美，听见的人都忘掉了烦恼。
      @ stormy-sea swan swan swan rock
      After three hundred years, they had to fly to a cold, wild sea. | 三百年后，他们不得不飞往一片寒冷汹涌的大海。
      "If a storm parts us, meet me at this rock," said the sister. | 姐姐说：“要是被风暴吹散了，就到这块礁石来会合。”
      One by one, her wet, tired brothers found her there. | 湿淋淋、累坏了的弟弟们一个个找到了她。
      She kept one under each wing, and the third against her heart. | 她一边翅膀护着一个，第三个贴在她的胸口。
      @ beach swan swan old-man bell
      They spent the last three hundred years by an island in the west. | 最后三百年，他们是在西边的一座小岛旁度过的。
      Then one morning, they heard a bell. | 一天早晨，他们听见了钟声。
      A kind old man had built a little church there. | 一位慈祥的老人在那里建了一座小教堂。
      @ beach old-woman old-man sparkles feather
      Their feathers fell away, and they were people again, very old and at peace. | 羽毛落了下来，他们又变回了人，虽已苍老，心里却很安宁。
      Through it all, they had never left each other. | 这么多年，他们从来没有分开过。
      And in Ireland, people take care of swans to this day. | 直到今天，爱尔兰人都很爱护天鹅。
  - id: red-and-white-dragons
    title: The Red Dragon and the White Dragon
    translation: 红龙和白龙
    level: medium
    source: Geoffrey of Monmouth, Merlin and Vortigern
    scenes: |
      @ mountain king tower stones
      A king wanted to build a tower on a hill in Wales. | 一位国王想在威尔士的山上建一座高塔。
      But every night, the new walls fell down. | 可是每天夜里，新砌的墙都会倒塌。
      His wise men could not tell him why. | 他的谋士们谁也说不出原因。
      @ mountain king boy judge
      Then a boy called Merlin was brought to him. | 这时，一个叫梅林的男孩被带到他面前。
      "Dig here, and you'll find a pool," said the boy. | 男孩说：“从这儿往下挖，会挖到一个水潭。”
      "Two dragons live under it, and they shake the hill." | “潭底住着两条龙，是它们在摇这座山。”
      @ cave red-dragon anger fire white-dragon
      The men dug, and two dragons rose up, red and white. | 人们一挖，果然飞出两条龙，一红一白。
      They fought with fire until the sky shook. | 它们喷着火，打得天摇地动。
      At first the white one was stronger. | 起初白龙占了上风。
      But the red one would not give up, and it won. | 可红龙不肯认输，最后赢了。
      @ mountain boy red-dragon king
      "The red dragon is our people," said Merlin. | 梅林说：“红龙就是我们的人民。”
      You can still see it on the flag of Wales. | 今天，你还能在威尔士的旗帜上看到它。
  - id: brigids-cloak
    title: Brigid's Cloak
    translation: 布丽吉德的斗篷
    level: medium
    source: Irish legend, Saint Brigid's Cloak
    scenes: |
      @ field young-woman king
      Brigid wanted to build a home for poor people. | 布丽吉德想给穷人建一个家。
      She asked the king for a little land. | 她请国王给她一小块地。
      "No," said the king, who never gave anything away. | 国王从来一毛不拔，他说：“不行。”
      @ field young-woman coat king
      "Then give me just as much as my cloak will cover." | “那么，我的斗篷能盖住多少，就给我多少吧。”
      The king looked at the small, old cloak and laughed. | 国王看看那件又小又旧的斗篷，笑了。
      "That much you may have!" | “这么点儿，可以给你！”
      @ meadow young-woman maid girl sparkles
      Four friends each took a corner and began to walk. | 四个朋友各拉住一角，走了起来。
      They went north, south, east and west. | 她们分别走向东、南、西、北。
      The cloak grew and grew, over fields, woods and hills. | 斗篷越变越大，盖住了田野、树林和山丘。
      @ meadow young-woman king surprise
      "Stop!" cried the king. "You'll cover all of Ireland!" | 国王大叫：“停下！整个爱尔兰都要被盖住了！”
      @ village young-woman house poor-man king
      He gave her the land, and food for the poor, too. | 他把地给了她，还给穷人送来了粮食。
      If he ever grew mean again, she just touched her cloak. | 以后他只要一小气，她就摸摸自己的斗篷。
  - id: land-of-youth
    title: The Land of Youth
    translation: 青春之乡
    level: long
    source: Fenian Cycle, Oisin in Tir na nOg
    scenes: |
      @ beach young-man white-horse princess
      Young Oisin was hunting by the sea when a white horse came over the waves. | 年轻的奥辛正在海边打猎，一匹白马踏浪而来。
      On its back sat a lady with golden hair. | 马背上坐着一位金发女郎。
      "Come with me to the Land of Youth," she said. "Nobody grows old there." | 她说：“跟我去青春之乡吧，那里的人永远不会老。”
      He promised his father that he would soon be back. | 他答应父亲，很快就回来。
      @ garden young-man heart princess blossom-tree
      In that land, the trees had flowers and fruit at the same time. | 在那片土地上，树木一边开花，一边结果。
      Every day was full of music, and he was happy for three years. | 每天都有音乐相伴，他快乐地过了三年。
      But then he began to miss his home. | 可后来，他想家了。
      @ palace young-man white-horse princess tears
      "Take my horse," said the lady sadly. | 女郎难过地说：“骑我的马去吧。”
      "But do not let your feet touch the ground, or you can never return." | “可千万别让脚碰到地面，不然你就再也回不来了。”
      @ field young-man question white-horse stones
      He rode over the sea to Ireland, but nothing looked the same. | 他骑马渡海回到爱尔兰，一切却都变了样。
      Grass grew where his father's hall had stood. | 父亲的大厅所在的地方长满了荒草。
      "Where is Finn, my father?" he asked. | 他问：“我的父亲芬恩在哪儿？”
      "Finn?" people said. "He lived three hundred years ago!" | 人们说：“芬恩？那是三百年前的人了！”
      @ road young-man white-horse rock farmer
      As he turned to go, he saw some men struggling with a heavy stone. | 他正要离开，看见几个人在吃力地搬一块大石头。
      He leaned down to help them, and his saddle broke. | 他俯身去帮忙，马鞍的带子断了。
      He fell to the ground, and the white horse ran away. | 他跌落在地，白马跑走了。
      @ cottage old-man boy girl fire
      When he stood up, he was a very old man. | 等他站起来，已经成了一位白发老人。
      But he remembered all the tales of his father and his friends. | 可父亲和伙伴们的故事，他全都记得。
      He told them to everyone who came, and that is how we know them today. | 他讲给每一个来访的人听，这些故事才流传到了今天。
  - id: wee-robin
    title: Little Robin's Christmas Song
    translation: 小知更鸟的圣诞歌
    level: short
    source: Chambers, The Marriage of Robin Redbreast and the Wren
    scenes: |
      @ snow robin cat
      Little Robin is going to see the king. | 小知更鸟要去见国王。
      "Come and see my white neck," says Cat. | 猫说：“来看看我的白脖子吧。”
      "No, no! You eat mice, but not me!" | “不，不！你吃得了老鼠，可吃不了我！”
      @ snow robin hawk fox
      "Come and see my feather," says Hawk. | 老鹰说：“来看看我的羽毛吧。”
      "Come and see my tail," says Fox. | 狐狸说：“来看看我的尾巴吧。”
      "No, no!" And Robin flies on. | “不，不！”知更鸟继续往前飞。
      @ palace-hall robin music king queen
      He sings the king a Christmas song. | 他给国王唱了一支圣诞歌。
      "What can we give him?" asks the king. | 国王问：“我们送他什么好呢？”
      "Little Wren for a wife," says the queen. | 王后说：“让小鹪鹩做他的新娘吧。”
      @ snow robin heart wren
      They all dance, and the birds fly home. | 大家跳起舞来，两只小鸟双双飞回了家。
  - id: fairy-and-kettle
    title: The Fairy Who Borrowed a Pot
    translation: 借锅的仙女
    level: medium
    source: Campbell, Sanntraigh
    scenes: |
      @ cottage woman pot fairy
      Every day, a fairy came and borrowed a woman's pot. | 每天都有一位仙女来向一个女人借锅。
      The woman always said the same little rhyme. | 女人总要念同一首小歌谣。
      "Take my pot, and bring it back with something in it." | “借我的锅，记得还，还时别让锅空着。”
      And it always came back with meat for soup. | 锅还回来时，里面总有煮汤的肉。
      @ village woman man
      One day, she had to go to town. | 一天，她得进城去。
      "Say the rhyme when the fairy comes," she told her husband. | 她对丈夫说：“仙女来了，你就念歌谣。”
      @ cottage man surprise door pot
      But he was so scared that he locked the door. | 丈夫却吓得锁上了门。
      The pot jumped up the chimney and did not come back. | 锅从烟囱里跳了出去，再也没回来。
      @ night-forest woman pot dog dog
      That night, the woman crept into the fairy hill and took it. | 夜里，女人溜进仙女山，把锅拿了回来。
      Two fairy dogs chased her! | 两条仙犬追了上来！
      She threw them the meat, piece by piece, and got home. | 她把肉一块一块扔给它们，才跑回了家。
      @ cottage woman pot man
      She had her pot, but the fairy never came again. | 锅是拿回来了，可仙女再也没有来过。
  - id: stoor-worm
    title: The Boy and the Sea Dragon
    translation: 少年和海龙
    level: long
    source: Orkney legend, Assipattle and the Stoor Worm
    scenes: |
      @ farm boy zzz fire
      A farmer's youngest son lay by the fire all day, making up stories. | 农夫的小儿子整天躺在火炉边编故事。
      He was always the hero, and his brothers always laughed. | 故事里的英雄总是他自己，哥哥们总笑话他。
      @ stormy-sea green-dragon ship
      Then a sea dragon came to their land. | 后来，一条海龙来到了他们的国家。
      It was so long that it reached halfway around the world. | 它长极了，能绕世界半圈。
      Every Saturday it woke, yawned, and swallowed whatever it liked. | 每到星期六它就醒来，打个哈欠，想吞什么就吞什么。
      @ palace king tears princess knight
      At last it wanted the princess herself. | 最后，它竟要吃公主。
      Thirty-six knights came to fight it, took one look, and lost their courage. | 三十六位骑士赶来屠龙，只看了一眼就吓破了胆。
      @ night-village boy horse pot
      That night, the boy borrowed his father's fastest horse and rode to the sea. | 那天夜里，少年骑上父亲最快的马，来到海边。
      He put a piece of burning coal in a pot and found a little boat. | 他把一块烧红的炭放进罐子，又找来一条小船。
      @ sea boy pot green-dragon
      As the sun rose, the dragon yawned. | 太阳升起时，海龙打了个哈欠。
      The sea rushed into its mouth, and the boat rushed in, too. | 海水涌进它的嘴里，小船也跟着冲了进去。
      @ cave boy fire boat
      Down and down he sailed, mile after mile. | 他一路往下漂，漂了一里又一里。
      Deep inside, he set down the coal and blew until it burst into flame. | 到了最深处，他放下炭火，一直吹到火苗蹿起来。
      Then he ran back to his boat and held on tight. | 然后他跑回小船，紧紧抓住船舷。
      @ beach boy green-dragon dizzy rock
      The dragon gave a great cough and threw him right onto the beach. | 海龙猛地一咳，把他喷到了沙滩上。
      Its teeth fell out and became islands. | 它的牙齿掉下来，变成了一座座岛屿。
      Its body curled up and became Iceland, where the fire still burns in the mountains. | 它的身子蜷成一团，变成了冰岛，那团火至今还在山里烧着。
      @ palace boy princess king
      The boy had one more story to tell, and this time it was true. | 少年又有故事可讲了，这一回可是真的。
  - id: gobborn-seer
    title: The Master Builder's Message
    translation: 巧匠的口信
    level: long
    source: Jacobs, Gobborn Seer
    scenes: |
      @ road craftsman young-man young-woman
      The best builder in Ireland had a son, Jack, who married a very clever girl. | 爱尔兰最好的建筑匠有个儿子叫杰克，娶了一位非常聪明的姑娘。
      One day, a king across the sea asked the two men to build a castle. | 一天，海那边的国王请父子俩去建一座城堡。
      "Make friends with the servants," said Jack's wife. "They hear everything." | 杰克的妻子说：“要跟仆人们交朋友，他们什么都听得到。”
      @ palace craftsman young-man castle maid
      They worked for a year, and it was the finest castle in the world. | 他们干了一年，建起了世上最漂亮的城堡。
      On the last evening, a maid whispered a warning. | 最后一天晚上，一个女仆悄悄来报信。
      "The king will never let you leave, in case you build a better one." | “国王不会放你们走的，他怕你们再建一座更好的。”
      @ palace craftsman idea king
      Next morning, the king asked, "Is it finished?" | 第二天早上，国王问：“完工了吗？”
      "Nearly," said the builder. "I just need one tool from home." | 建筑匠说：“快了，只是还得回家取一件工具。”
      "You are not going anywhere, and nor is Jack," said the king. | 国王说：“你哪儿也不许去，杰克也不行。”
      "Then send your own son. It's too precious to give to anyone else." | “那就派您的儿子去吧，它太贵重，不能交给别人。”
      @ village prince young-woman question
      So the prince sailed to Ireland and found Jack's wife. | 王子便坐船到爱尔兰，找到了杰克的妻子。
      "I have come for the tool called Crooked and Straight," he said. | 他说：“我来取一件叫‘弯和直’的工具。”
      She knew that there was no such tool, so something must be wrong. | 她知道根本没有这件工具，一定是出事了。
      @ cottage young-woman chest prince
      "It's at the bottom of that big box," she said. "I can't reach it." | 她说：“就在那口大箱子底下，我够不着。”
      The prince leaned in, and she tipped him inside and shut the lid. | 王子一探身，她就把他掀了进去，盖上了盖子。
      She made some air holes and wrote to the king. | 她钻了几个气孔，然后给国王写信。
      "You may have your man when I have mine." | “把我的人还给我，我就把你的人还给你。”
      @ village craftsman young-man heart young-woman
      The two builders came home on the next ship, with all their pay. | 父子俩坐下一班船回了家，工钱一分也没少。
  - id: kate-crackernuts
    title: Kate Crackernuts
    translation: 敲坚果的凯特
    level: long
    source: Jacobs, Kate Crackernuts
    scenes: |
      @ palace young-woman sheep queen
      Kate and Anne were stepsisters, and they loved each other dearly. | 凯特和安妮不是亲姐妹，却非常要好。
      But Kate's mother was jealous of pretty Anne and had a spell put on her. | 可凯特的妈妈嫉妒安妮漂亮，让人对她施了魔法。
      Suddenly poor Anne had the head of a sheep! | 可怜的安妮一下子长出了绵羊的脑袋！
      Kate wrapped it in a cloth, took her hand and left home. | 凯特用布把她的头包好，拉着她离开了家。
      @ palace-hall young-woman prince bed king
      They came to a castle where a prince was ill, and nobody knew why. | 她们来到一座城堡，那里的王子病了，谁也不知道病因。
      Kate offered to sit with him all night. | 凯特自告奋勇，整夜守着他。
      @ night-forest young-woman prince horse chestnut
      At midnight, he got up like a sleepwalker and went to his horse. | 半夜，王子像梦游一样起了床，走向他的马。
      Kate jumped up behind him and picked nuts as they rode through the wood. | 凯特跳上马坐在他身后，穿过树林时一路摘着坚果。
      @ cave prince fairy music young-woman
      A green hill opened, and the fairies made him dance until morning. | 一座青山打开了，仙子们逼着他一直跳舞到天亮。
      So that was why he was so weak! | 难怪他那么虚弱！
      @ cave young-woman chestnut elf wand
      On the second night, Kate saw a fairy baby playing with a wand. | 第二天夜里，凯特看见一个仙子宝宝在玩魔杖。
      "Three taps of that would cure Anne," said a fairy. | 一个仙子说：“用它点三下，安妮就能好。”
      Kate rolled nuts across the floor until the baby dropped it and crawled after them. | 凯特把坚果一颗颗滚过去，宝宝丢下魔杖，爬着去追。
      Back at the castle, tap, tap, tap, and Anne was herself again. | 回到城堡，一下，两下，三下，安妮恢复了原样。
      @ palace-hall young-woman stew prince
      On the third night, she won a magic bird in the same way. | 第三天夜里，她用同样的办法得到了一只神鸟。
      She made it into soup, and after three spoonfuls the prince stood up, quite well. | 她把它炖成汤，王子喝了三勺就站了起来，病全好了。
      @ palace-hall young-woman prince chestnut maid
      In the morning, the king found them cracking nuts by the fire. | 早上，国王看见他俩正坐在火炉边敲坚果。
      Kate married that prince, and Anne married his brother. | 凯特嫁给了这位王子，安妮嫁给了他的弟弟。
