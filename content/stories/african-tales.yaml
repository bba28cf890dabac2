id: african-tales
title: Tales from Africa
translation: 非洲民间故事
collection: world-tales
cover: {color: yellow, sprites: [giraffe, spider]}
stories:
  - id: how-anansi-won-stories
    title: How Anansi Won the Stories
    translation: 阿南西换来故事
    level: long
    source: Ashanti folk tale, How the Sky God's Stories Came to Be Anansi's
    scenes: |
      @ sky spider african-king box
      Once there were no stories on earth, because the Sky God kept them all. | 从前，人间没有故事，因为故事全被天神收着。
      Anansi the spider spun a thread up to the sky and asked to buy them. | 蜘蛛阿南西顺着蛛丝爬上天，说要把故事买下来。
      "Kings have tried and failed," laughed the Sky God. "The price is too high." | 天神笑道：“多少国王都没买成，价钱太高啦。”
      "Bring me the great snake, the stinging bees and the leopard." | “把大蟒蛇、蜇人的蜂群和豹子给我带来。”
      @ jungle spider sticks snake
      Anansi talked it over with his wife, and then he cut a long stick. | 阿南西和妻子商量了一番，砍来一根长棍。
      "It's longer. No, he's longer," he muttered, walking past the snake's home. | 他走过蟒蛇家门口，嘴里嘟囔着：“它长。不，他长。”
      "My wife says this stick is longer than you," he explained. | 他解释说：“我妻子说，这根棍子比你长。”
      "Nonsense!" said the snake, and lay down beside it. | “胡说！”蟒蛇说着，挨着棍子躺了下来。
      "You keep curling," said Anansi. "Let me tie you straight." That was one. | 阿南西说：“你老是弯着，我把你绑直吧。”第一样到手了。
      @ jungle spider gourd bee bee
      Next he poured water over the bees' nest and held up an empty gourd. | 接着，他往蜂窝上浇水，又举起一个空葫芦。
      "It's raining! Come in here and keep dry!" | “下雨啦！快进来躲躲雨！”
      In they flew, and he closed the hole. That was two. | 蜂群飞了进去，他堵上了口。第二样到手了。
      @ jungle spider hole leopard surprise
      Last, he dug a deep pit and covered it with leaves. | 最后，他挖了一个深坑，盖上树叶。
      In the morning, the leopard was at the bottom. | 第二天早上，豹子已经在坑底了。
      Anansi bent down a young tree and said, "Tie your tail to this." | 阿南西扳弯一棵小树，说：“把尾巴拴在这上面。”
      Up went the tree, and the leopard hung in the air. That was three. | 小树弹了起来，豹子被吊在半空。第三样也到手了。
      @ sky spider leopard snake african-king
      The Sky God looked at them all and called his people together. | 天神看着这三样，把大家都叫了来。
      "This little one has paid my price. From today, the stories are his." | “这个小家伙付清了价钱。从今天起，故事都归他了。”
      @ african-village spider box african-girl african-old-woman
      Anansi carried the box home and opened it in the middle of the village. | 阿南西把盒子带回家，在村子中间打开。
      The stories flew to every corner of the world, and this is one of them. | 故事飞到了世界的每个角落，你听的这个就是其中之一。
  - id: anansi-and-pot-of-wisdom
    title: Anansi and the Pot of Wisdom
    translation: 阿南西和智慧罐
    level: medium
    source: Ashanti folk tale, How Wisdom Came to the World
    scenes: |
      @ african-village spider pitcher
      Anansi wanted to be the only wise one in the world. | 阿南西想做世上唯一的聪明人。
      So he collected all the wisdom and put it in a pot. | 他就把所有的智慧收集起来，装进一个罐子。
      "I'll hide it at the top of the tallest tree," he thought. | 他想：“我要把它藏到最高的树顶上。”
      @ jungle spider anger pitcher tree
      He tied the pot to his front and began to climb. | 他把罐子绑在胸前，开始往上爬。
      But it kept getting in the way of his legs. | 可罐子总是挡着他的腿。
      Three times he tried, and three times he slid down. | 他爬了三次，滑下来三次。
      @ jungle spider idea spider pitcher
      His little son had been watching. | 他的小儿子一直在旁边看着。
      "Father, why don't you tie it on your back?" | “爸爸，你为什么不把它绑在背上呢？”
      Anansi tried it, and he went straight to the top. | 阿南西一试，果然一下就爬到了树顶。
      "I have all the wisdom," he said, "but a child knew better!" | 他说：“智慧全在我这儿，可一个孩子却比我明白！”
      @ african-village african-girl sparkles african-man wind
      He was so cross that he dropped the pot. | 他一生气，把罐子摔了。
      The wind blew the wisdom everywhere. | 风把智慧吹到了四面八方。
      Now everybody has a little, and nobody has it all. | 如今人人都有一点，谁也不能全占。
  - id: anansi-and-turtle-have-dinner
    title: Anansi and Turtle Have Dinner
    translation: 阿南西请乌龟吃饭
    level: medium
    source: Ashanti folk tale, Anansi and the Turtle
    scenes: |
      @ african-village spider sweet-potato turtle
      Anansi was just starting dinner when Turtle came by. | 阿南西刚要吃晚饭，乌龟来了。
      He had to invite him, but he didn't want to share. | 他不得不请乌龟一起吃，心里却舍不得。
      "Your hands are dirty," he said. "Please wash them first." | 他说：“你的手太脏了，请先去洗洗。”
      @ river turtle
      Turtle washed in the river, but the path back was dusty. | 乌龟去河里洗了手，可回来的路上全是土。
      "Still dirty!" said Anansi, with his mouth full. | 阿南西嘴里塞得满满的，说：“还是脏！”
      @ african-village spider plate turtle tears
      When Turtle came back again, the plate was empty. | 等乌龟再回来，盘子已经空了。
      "Thank you," he said slowly. "Come to my house tomorrow." | 他慢慢地说：“谢谢。明天请到我家来。”
      @ underwater spider coat feast turtle
      Turtle lived under the river, and Anansi was too light to sink. | 乌龟住在河底，阿南西太轻，沉不下去。
      So he filled his coat pockets with stones, and down he went. | 他就在外套口袋里装满石头，沉了下去。
      What a wonderful dinner was waiting there! | 等着他的晚饭可真丰盛！
      "In this house," said Turtle, "we take off our coats to eat." | 乌龟说：“在我们家，吃饭要脱外套。”
      @ river spider tears
      Anansi took it off and shot straight up to the top. | 阿南西一脱外套，就嗖地浮上了水面。
      From there, he had a very good view of Turtle eating. | 从那儿看乌龟吃饭，倒是看得很清楚。
  - id: anansis-six-sons
    title: Anansi's Six Sons
    translation: 阿南西的六个儿子
    level: medium
    source: Ashanti folk tale, Anansi and His Sons
    scenes: |
      @ african-village spider spider spider
      Anansi had six sons, and each had one special skill. | 阿南西有六个儿子，各有一样本领。
      One day, far from home, he was swallowed by a fish. | 一天，他在离家很远的地方被一条鱼吞了。
      @ river spider spider big-fish
      "Father is in danger!" cried See Trouble. | “千里眼”叫道：“爸爸有危险！”
      Road Builder made a road, and they all ran along it. | “开路手”修出一条路，大家顺着路飞奔。
      River Drinker drank the river dry. | “喝河王”把河水喝干了。
      The fourth son opened the fish, and out stepped Anansi. | 四儿子剖开大鱼，阿南西走了出来。
      @ savanna spider surprise hawk stones
      But then a hawk carried him into the sky! | 可是一只老鹰又把他抓上了天！
      Stone Thrower hit the hawk, and Anansi fell. | “神投手”打中了老鹰，阿南西掉了下来。
      He landed softly on his youngest son, Cushion. | 他软软地落在了小儿子“软垫子”身上。
      @ night-forest spider question spider pearl
      That night, Anansi found a beautiful ball of light. | 那天夜里，阿南西发现了一个美丽的光球。
      "This is for the son who saved me," he said. | 他说：“这个要送给救了我的那个儿子。”
      But which one was that? They argued for hours. | 可那是哪一个呢？他们争了好久。
      @ night-sky spider spider moon
      So the Sky God hung it up for all six to enjoy. | 天神就把它挂到天上，让六个儿子都能看见。
      We call it the moon. | 我们管它叫月亮。
  - id: hat-shaking-dance
    title: The Hat-Shaking Dance
    translation: 摇帽子舞
    level: medium
    source: Ashanti folk tale, Anansi's Hat-Shaking Dance
    scenes: |
      @ african-village spider african-man african-woman
      Anansi wanted everyone to think that he was very good. | 阿南西想让大家都觉得他了不起。
      "I shall eat nothing for seven days," he told the village. | 他对全村人说：“我七天都不吃东西。”
      By the fourth day, he was terribly hungry. | 到了第四天，他饿得要命。
      @ cottage spider stew straw-hat
      He found a pot of hot beans, and nobody was looking. | 他发现一锅热豆子，四下没有人。
      He filled his hat, so that he could eat them outside. | 他装了满满一帽子，想带到外面去吃。
      Just then, people came in, and he quickly put the hat on. | 正在这时有人进来了，他赶紧把帽子扣在头上。
      @ african-village spider dizzy straw-hat african-man
      The beans were so hot that he began to shake it. | 豆子太烫了，他不由得摇起帽子来。
      "What are you doing?" they asked. | 大家问：“你在干什么？”
      "It's the hat-shaking dance! We do it in my father's village!" | “这是摇帽子舞！我老家都跳这个！”
      He shook faster and jumped higher, and they all clapped. | 他越摇越快，越跳越高，大家都拍起手来。
      @ savanna spider tears beans straw-hat
      At last he threw off the hat, and beans flew everywhere. | 最后他甩掉帽子，豆子撒了一地。
      All his hair came off with them. | 他的头发也跟着掉光了。
      That is why spiders are bald and hide in the grass. | 所以蜘蛛都是光头，还总爱躲在草丛里。
  - id: anansi-and-number-five
    title: Anansi and the Number Five
    translation: 阿南西和“五”
    level: medium
    source: Jamaican folk tale, Anansi and Five
    scenes: |
      @ night-forest witch anger spider
      There was once a witch called Five, who hated her name. | 从前有个女巫名叫“五”，她很讨厌这个名字。
      "Whoever says that word will fall down asleep!" she shouted. | 她喊道：“谁说出这个字，就倒下睡着！”
      Anansi heard her, and he had an idea. | 阿南西听见了，有了一个主意。
      @ road spider sweet-potato duck zzz
      He made five piles of sweet potatoes beside the road. | 他在路边堆了五堆红薯。
      "Please count them for me, Mrs Duck," he said. | 他说：“鸭太太，请帮我数一数。”
      "One, two, three, four, five," said Duck, and down she fell. | “一、二、三、四、五。”鸭子说完就倒下了。
      Anansi took her shopping, and then he took Rabbit's too. | 阿南西拿走了她买的东西，后来又拿走了兔子的。
      @ road spider anger guinea-fowl sweet-potato
      Along came Mrs Guinea Fowl, who hopped onto the last pile. | 珍珠鸡太太来了，她跳上了最后一堆。
      "One, two, three, four, and the one I'm standing on." | “一、二、三、四，还有我脚下这一堆。”
      "That's wrong! Count again!" | “不对！重数！”
      She said just the same, three more times. | 她又数了三遍，还是那样说。
      @ road spider zzz guinea-fowl
      "No, no!" screamed Anansi. "It's one, two, three, four, five!" | 阿南西尖叫：“不对不对！是一、二、三、四、五！”
      And he fell down, fast asleep. | 说完，他就倒下呼呼大睡了。
  - id: talking-yam
    title: The Talking Yam
    translation: 会说话的山药
    level: medium
    source: Ashanti folk tale, Talk
    scenes: |
      @ field african-farmer surprise sweet-potato dog
      A farmer was digging up a yam when it spoke. | 农夫正在挖山药，山药忽然开口了。
      "You never watered me. Leave me alone!" | “你从没给我浇过水，别碰我！”
      "Did you say that?" the farmer asked his dog. | 农夫问他的狗：“是你在说话吗？”
      "No," said the dog. "It was the yam." | 狗说：“不是我，是山药。”
      @ river african-farmer african-man surprise net
      The farmer ran screaming to a fisherman and told him. | 农夫尖叫着跑去告诉渔夫。
      "That's nothing to be afraid of," said the fisherman. | 渔夫说：“这有什么好怕的。”
      "Well, did he put the yam back?" asked his net. | 渔网问：“那他把山药放回去了吗？”
      Now there were two men running. | 这下，逃跑的成了两个人。
      @ road african-farmer african-man african-old-man scarf
      They met a weaver, who laughed, until his cloth joined in. | 他们遇见一个织布的，那人直笑，笑到他的布也插了嘴。
      @ african-village african-farmer african-man african-king anger
      All three ran to the chief. | 三个人一起跑去找酋长。
      "What nonsense!" he said. "Go back to work at once." | 酋长说：“胡说八道！马上回去干活。”
      @ african-village african-king surprise chair
      When they had gone, he sat down, shaking his head. | 他们走后，酋长摇着头坐了下来。
      "Silly, isn't it?" said his chair. "Who ever heard a yam talk?" | 他的椅子说：“真可笑，是吧？谁听说过山药会说话？”
  - id: feast-in-sky
    title: The Feast in the Sky
    translation: 天上的宴会
    level: long
    source: Igbo folk tale, Tortoise and the Birds
    scenes: |
      @ savanna tortoise parrot pigeon
      One hungry year, all the birds were invited to a feast in the sky. | 有一年闹饥荒，所有的鸟都被请到天上去赴宴。
      Tortoise wanted to go too, and he had a very sweet tongue. | 乌龟也想去，他的嘴可甜了。
      In the end, each bird lent him one feather. | 最后，每只鸟都借给他一根羽毛。
      @ sky tortoise feather parrot dove
      "At a great feast, everyone takes a new name," he said as they flew. | 飞到半路，他说：“参加盛宴，人人都得起个新名字。”
      The birds had never heard of this, but they each chose one. | 鸟儿们从没听说过，不过还是各起了一个。
      "And mine," said Tortoise, "is All of You." | 乌龟说：“我的名字嘛，叫‘你们大家’。”
      @ sky tortoise feast african-woman parrot
      The sky people brought out soup, fish and great dishes of yams. | 天上的人端出了汤、鱼和大盘大盘的山药。
      "Who is this food for?" asked Tortoise politely. | 乌龟很有礼貌地问：“这些菜是给谁的？”
      "For all of you," they said. | 他们说：“给你们大家的。”
      "You hear that? It's for me," said Tortoise, and he ate nearly everything. | “听见了吧？是给我的。”乌龟说完，差不多全吃光了。
      @ sky tortoise surprise parrot anger
      The hungry birds took back their feathers, one by one. | 饿着肚子的鸟儿们一个个拿回了自己的羽毛。
      "How will I get home?" he cried. "Parrot, take a message to my wife." | 乌龟叫道：“我怎么回家呀？鹦鹉，给我妻子捎个信吧。”
      "Tell her to put all our soft things outside the house." | “叫她把家里的软东西都搬到屋外。”
      @ african-village parrot tortoise pot rock
      Parrot, whose stomach was still empty, flew down. | 肚子还空着的鹦鹉飞了下去。
      "Your husband wants all the hard things outside," he said. | 他说：“你丈夫叫你把硬东西都搬出来。”
      From so high up, Tortoise could not see what she was carrying. | 乌龟在那么高的地方，看不清妻子搬的是什么。
      When the pile looked big enough, he jumped. | 等那堆东西看着够大了，他就跳了下去。
      @ african-village tortoise dizzy pot african-old-man
      Crash! His smooth shell broke into pieces. | 哐啷！他那光滑的壳摔成了碎片。
      A clever doctor stuck them together again, but you can still see every line. | 一位高明的医生把碎片粘了起来，可一道道裂纹至今还看得见。
  - id: tug-of-war
    title: The Tug of War
    translation: 乌龟拔河
    level: medium
    source: West African folk tale, Tortoise Elephant and Hippopotamus
    scenes: |
      @ jungle tortoise elephant
      "Out of my way, little one," said Elephant. | 大象说：“让开，小不点。”
      "I'm as strong as you," said Tortoise. "Hold this rope and see." | 乌龟说：“我的力气和你一样大。不信就抓住这根绳子。”
      "When I shout, pull!" | “我一喊，你就拉！”
      @ river tortoise rope hippo
      Then he took the other end down to the river. | 然后，他拖着绳子的另一头来到河边。
      "Hippo, I can pull you out of the water." | “河马，我能把你从水里拉出来。”
      Hippo laughed and took the rope in her mouth. | 河马大笑，用嘴咬住了绳子。
      @ jungle elephant tortoise rope hippo
      Tortoise hid in the bushes halfway and shouted, "Pull!" | 乌龟躲在半路的灌木丛里，大喊：“拉！”
      Elephant pulled, and Hippo pulled. | 大象使劲拉，河马也使劲拉。
      They pulled all day, while Tortoise ate his lunch. | 他们拉了一整天，乌龟在一边吃午饭。
      At sunset, he cut the rope, and both fell over backwards. | 太阳落山时，他割断绳子，两边都摔了个四脚朝天。
      @ savanna elephant tortoise heart hippo
      He visited each of them, looking fresh and cool. | 他一身轻松地去看望他们。
      "I had no idea you were so strong," they each said. | 他们都说：“真没想到你的力气这么大。”
      After that, they always called him friend. | 从那以后，他们都把他当朋友。
  - id: name-of-tree
    title: The Name of the Tree
    translation: 大树的名字
    level: long
    source: Bantu folk tale, The Name of the Tree
    scenes: |
      @ savanna tree zebra elephant tortoise
      One year no rain fell, and the animals had nothing to eat. | 有一年滴雨未下，动物们没有东西吃。
      Then they found a tall tree, covered in wonderful fruit. | 后来，他们发现一棵大树，上面结满了诱人的果子。
      But even Giraffe could not reach it. | 可是连长颈鹿也够不着。
      "It drops its fruit only for those who know its name," said Tortoise. | 乌龟说：“只有叫得出它的名字，它才肯掉果子。”
      And only Lion knew that, far away across the plain. | 而知道名字的，只有住在草原那头的狮子。
      @ savanna zebra lion
      Zebra went, because she was the fastest. | 斑马去了，因为她跑得最快。
      "It's Ungalli," said Lion. "Don't forget." | 狮子说：“叫‘乌恩加利’，别忘了。”
      @ savanna zebra dizzy hole
      She raced back, thinking how everyone would cheer for her. | 她一边飞奔，一边想着大家会怎样为她欢呼。
      She tripped in a hole, and the name flew out of her head. | 她被一个洞绊倒，名字就从脑袋里飞走了。
      @ savanna elephant question hole
      Elephant went next, because he never forgot anything. | 接着大象去了，因为他从不忘事。
      Coming home, he began to list all the other things he knew. | 回来的路上，他一样样数着自己还知道些什么。
      He stepped in the same hole, and the name was gone. | 他踩进了同一个洞，名字也没了。
      @ savanna tortoise lion anger
      "I'll go," said Tortoise, and the others were too hungry to laugh. | 乌龟说：“我去吧。”大家饿得连笑他的力气都没有了。
      "Ungalli!" roared Lion. "And I won't say it again!" | 狮子吼道：“乌恩加利！我不会再说了！”
      @ savanna tortoise music hole
      Tortoise made it into a little song, with one word for each step. | 乌龟把它编成一支小曲，走一步唱一声。
      "Ungalli, Ungalli, the name of the tree is Ungalli." | “乌恩加利，乌恩加利，大树名叫乌恩加利。”
      He sang it past his house, and he sang it round the hole. | 他唱着走过家门，又唱着绕过那个洞。
      @ savanna tree mango tortoise giraffe
      He was still singing when he reached the tree. | 走到树下时，他还在唱。
      Down came the fruit like rain, and everyone ate until they were full. | 果子像雨点一样落下来，大家都吃了个饱。
      "Thank you, Tortoise," they said. "We will never forget it again." | 大家说：“谢谢你，乌龟。我们再也不会忘了。”
  - id: why-sky-is-far-away
    title: Why the Sky Is Far Away
    translation: 天为什么这么高
    level: medium
    source: Bini folk tale, Why the Sky Is Far Away
    scenes: |
      @ african-village african-woman african-boy cloud
      Long ago, the sky was so low that you could touch it. | 很久以前，天低得伸手就能摸到。
      And it was good to eat! | 而且，天还很好吃！
      Hungry people just reached up and broke off a piece. | 谁饿了，伸手掰一块就行。
      @ african-village african-man storm
      But they often took too much and threw the rest away. | 可是人们常常掰得太多，吃不完就扔掉。
      "Do not waste me," said the sky, "or I will leave." | 天说：“别糟蹋我，不然我就走了。”
      For a while, everyone was careful. | 有一阵子，大家都很小心。
      @ african-village african-woman cloud african-man
      Then, after a party, one woman cut herself a huge piece. | 后来在一次聚会之后，一个女人切了好大一块。
      She could not finish it, and neither could her family. | 她吃不完，全家人也吃不完。
      "One little bit won't matter," she said, throwing it out. | “就这么一点，不要紧。”她说着，把剩下的扔了。
      @ savanna african-woman tears lightning
      Thunder shook the ground, and the sky rose up and up. | 雷声震动大地，天越升越高。
      It did not stop until nobody could reach it. | 一直升到谁也够不着才停下。
      @ field african-farmer corn african-woman
      Since then, people have had to grow their own food. | 从那以后，人们只好自己种粮食了。
  - id: why-mosquitoes-buzz
    title: Why Mosquitoes Buzz
    translation: 蚊子为什么嗡嗡叫
    level: long
    source: West African folk tale, Why Mosquitoes Buzz in People's Ears
    scenes: |
      @ pond mosquito lizard
      One morning, Mosquito told Lizard, "I saw a yam as big as me!" | 一天早上，蚊子对蜥蜴说：“我看见一个和我一样大的山药！”
      "What nonsense," said Lizard, and he put sticks in his ears. | “真无聊。”蜥蜴说着，用小棍塞住了耳朵。
      @ jungle lizard snake question
      So he did not hear Snake say good morning. | 所以，蛇向他问好，他没有听见。
      "He must be angry with me," thought Snake, and he hid in a hole. | 蛇想：“他一定在生我的气。”就躲进了一个洞里。
      @ jungle snake rabbit surprise crow
      It was Rabbit's hole, and she shot out of the back door. | 那是兔子的洞，兔子吓得从后门蹿了出去。
      Crow saw her running and cried, "Danger! Danger!" | 乌鸦看见她在跑，就大叫：“危险！危险！”
      @ jungle monkey nest owl tears
      Monkey leapt through the trees, and a branch broke under him. | 猴子在树上乱跳，踩断了一根树枝。
      It fell on Owl's nest and broke one of her eggs. | 树枝砸在猫头鹰的窝上，砸破了一个蛋。
      Now, it was Owl's job to wake the sun each day. | 要知道，每天叫醒太阳是猫头鹰的事。
      But she was too sad, and the night went on and on. | 可她太伤心了，黑夜就一直没有尽头。
      @ night-forest lion monkey crow rabbit
      At last King Lion called a meeting. | 最后，狮王把大家召集起来。
      "It was because of Crow," said Monkey. | 猴子说：“都是因为乌鸦。”
      "It was because of Rabbit," said Crow. | 乌鸦说：“都是因为兔子。”
      Rabbit pointed at Snake, and Snake pointed at Lizard. | 兔子指着蛇，蛇又指着蜥蜴。
      @ night-forest lion anger lizard
      "What?" said Lizard, and Lion pulled the sticks out of his ears. | 蜥蜴问：“什么？”狮子把他耳朵里的小棍拔了出来。
      "Oh! It was because of Mosquito and her silly story." | “哦！都是因为蚊子和她的大话。”
      @ savanna owl sun
      When Owl had heard the whole truth, she felt better and called the sun. | 猫头鹰听完了事情的经过，心里好受些了，就叫醒了太阳。
      @ african-village mosquito african-man anger
      But Mosquito had hidden under a leaf, and she is still worried. | 蚊子却一直躲在叶子底下，到现在还提心吊胆。
      She goes from ear to ear, asking, "Is everyone still angry with me?" | 她飞到一只只耳朵边问：“大家还在生我的气吗？”
      And she always gets the same answer. Slap! | 她得到的回答总是一样的：啪！
  - id: lions-whisker
    title: The Lion's Whisker
    translation: 狮子的胡须
    level: long
    source: Ethiopian folk tale, The Lion's Whisker
    scenes: |
      @ african-village african-woman african-boy anger
      A woman married a man who had a young son. | 一个女人嫁给了一个有小儿子的男人。
      She cooked for the boy and mended his clothes, but he would not smile. | 她给孩子做饭、补衣服，可他从来不笑。
      "You're not my mother," he said, and he turned away. | “你不是我妈妈。”他说完就扭过头去。
      @ mountain african-woman tears african-old-man
      So she went to a wise old man. | 她去找一位聪明的老人。
      "Please make me a medicine, so that he will love me." | “请给我配一种药，让他喜欢我吧。”
      "I can," he said, "but I need a whisker from a living lion." | 老人说：“可以，不过我需要一根活狮子的胡须。”
      @ savanna african-woman meat lion
      That night she carried some meat to the rocks where a lion lived. | 那天夜里，她带着肉来到狮子住的岩石附近。
      She put it down a long way off and ran home. | 她远远地把肉放下，就跑回了家。
      The next night, she put it one step closer. | 第二天夜里，她把肉放近了一步。
      Week after week she came, and she never hurried. | 她一周又一周地来，从不着急。
      When he growled, she waited, and when he was calm, she spoke softly. | 狮子低吼，她就等着；狮子安静了，她就轻声说话。
      @ savanna african-woman lion zzz
      After many months, he ate beside her and fell asleep at her feet. | 好几个月后，狮子在她身边吃完肉，趴在她脚边睡着了。
      Holding her breath, she reached out and very gently took one whisker. | 她屏住呼吸，伸出手，轻轻地取下了一根胡须。
      @ mountain african-woman surprise fire african-old-man
      The old man looked at it and dropped it in the fire. | 老人看了看胡须，把它丢进了火里。
      "No!" she cried. "Do you know how long that took me?" | 她叫道：“不！您知道我花了多长时间吗？”
      "I do. Is a little boy fiercer than a lion?" | “我知道。一个小男孩，难道比狮子还凶吗？”
      @ african-village african-woman heart african-boy
      She walked home slowly, and she began again, one small step each day. | 她慢慢走回家，重新开始，每天只靠近一小步。
      One evening, almost a year later, a small hand slipped into hers. | 差不多一年后的一个傍晚，一只小手悄悄伸进了她的手里。
  - id: who-is-in-hares-house
    title: Who Is in Hare's House?
    translation: 谁在兔子家里
    level: medium
    source: Maasai folk tale, The Caterpillar and the Wild Animals
    scenes: |
      @ african-village hare question hut
      Hare came home and saw strange marks outside his door. | 兔子回到家，看见门外有奇怪的印子。
      "Who is in my house?" he called. | 他喊：“谁在我家里？”
      "I am the great fighter!" boomed a voice. "I crush elephants!" | 一个声音轰轰地响：“我是大勇士！我能踩扁大象！”
      @ african-village hare leopard surprise hut
      Hare ran to get Leopard. | 兔子跑去找豹子。
      "I eat leopards for breakfast!" said the voice, and Leopard left. | 那声音说：“我拿豹子当早饭！”豹子溜走了。
      @ african-village rhino elephant surprise hut
      Rhino came, and then Elephant, but they both backed away. | 犀牛来了，大象也来了，可都吓得直往后退。
      @ african-village hare frog hut
      At last little Frog hopped up to the door. | 最后，小青蛙跳到了门前。
      "I am the great jumper!" she shouted. "And I'm coming in!" | 她大喊：“我是跳跃大王！我要进来啦！”
      There was a long silence. | 里面半天没有动静。
      "Please don't," said the voice. "I'm only a caterpillar." | 那声音说：“请别进来，我只是一条毛毛虫。”
      @ african-village hare frog caterpillar elephant
      Out he crawled, no longer than a finger. | 他爬了出来，还没有一根手指长。
      The empty house had made his voice sound big. | 是空屋子让他的声音显得那么大。
      The animals laughed about it all night. | 动物们为这事笑了整整一夜。
  - id: why-hippo-lives-in-water
    title: Why Hippo Lives in Water
    translation: 河马为什么住在水里
    level: short
    source: Kikuyu folk tale, Why the Hippo Lives in Water
    scenes: |
      @ savanna hippo tears sun
      Long ago, Hippo lived on dry land. | 很久以前，河马住在陆地上。
      The hot sun hurt his skin. | 火热的太阳晒得他皮疼。
      "Please let me live in the river." | “请让我住到河里去吧。”
      @ river hippo fish cloud
      "With that big mouth?" said the Sky God. | 天神说：“就凭你那张大嘴？”
      "You would eat all my little fish." | “你会把我的小鱼吃光的。”
      "I'll eat only grass," Hippo promised. | 河马保证：“我只吃草。”
      "You can check every day." | “您可以天天检查。”
      @ river hippo heart fish little-fish
      So he moved into the cool water. | 于是，他搬进了清凉的水里。
      He still opens his mouth to the sky. | 直到现在，他还常朝天张大嘴巴。
      "Look! No fish!" | “瞧！没有鱼！”
  - id: how-zebra-got-his-stripes
    title: How Zebra Got His Stripes
    translation: 斑马的条纹
    level: short
    source: San folk tale, The Zebra and the Baboon
    scenes: |
      @ pond white-horse monkey fire
      Once, Zebra was white all over. | 从前，斑马全身雪白。
      One hot day, he went to drink. | 一个大热天，他去喝水。
      Baboon sat by the pool with a fire. | 狒狒守着一堆火坐在水塘边。
      @ pond white-horse anger monkey anger
      "Go away! This water is mine!" | “走开！这水是我的！”
      "Water is for everyone," said Zebra. | 斑马说：“水是大家的。”
      He kicked Baboon high onto the rocks. | 他一脚把狒狒踢到了高高的岩石上。
      @ savanna zebra surprise fire
      But he tripped over the burning sticks. | 可他自己被烧着的木柴绊倒了。
      They left black lines on his coat. | 木柴在他身上烙下一道道黑纹。
      @ savanna zebra rock monkey tears
      Zebra has had stripes ever since. | 从此，斑马就有了条纹。
      And Baboon still has a sore red bottom. | 狒狒的屁股也一直红到了今天。
  - id: upside-down-tree
    title: The Upside-Down Tree
    translation: 倒着长的树
    level: short
    source: African folk tale, The Baobab
    scenes: |
      @ pond tree palm-tree
      The baobab was one of the first trees. | 猴面包树是世上最早的树之一。
      But it was never happy. | 可它从来不满足。
      "Why can't I be tall, like the palm?" | “我为什么不能像棕榈树那么高？”
      @ savanna tree anger blossom-tree apple-tree
      "Why can't I have flowers like those?" | “我为什么不能开那样的花？”
      "Why is that tree's fruit better?" | “为什么那棵树的果子比我的好？”
      It complained all day and all night. | 它白天黑夜抱怨个不停。
      @ savanna tree storm
      At last, the gods had heard enough. | 最后，众神实在听够了。
      They planted it again, upside down. | 他们把它拔起来，倒着栽进土里。
      @ savanna baobab giraffe
      Its branches still look like roots. | 它的树枝至今看起来还像树根。
      And it has been very quiet ever since. | 从那以后，它就安静极了。
  - id: hawk-and-lost-needle
    title: Hawk and the Lost Needle
    translation: 母鸡丢了针
    level: short
    source: East African folk tale, The Hen and the Hawk
    scenes: |
      @ african-village hen needle hawk
      Hen and Hawk were once good friends. | 母鸡和老鹰从前是好朋友。
      One day, Hen borrowed Hawk's only needle. | 一天，母鸡借走了老鹰唯一的针。
      @ african-village hen surprise chick
      She sewed her dress and dropped it somewhere. | 她缝好裙子，不知把针掉在哪儿了。
      "Where is my needle?" asked Hawk. | 老鹰问：“我的针呢？”
      "I can't find it!" | “找不到了！”
      @ african-village hen chick hawk anger
      "Find it, or I'll take a chick!" | “快找，不然我就抓走你的小鸡！”
      @ african-village hen chick chick hawk
      So Hen scratches the ground all day. | 所以母鸡整天在地上刨呀刨。
      And Hawk goes round and round above. | 老鹰在天上转呀转。
      "Have you found it yet?" he cries. | 他叫着：“找到了没有？”
  - id: frog-and-snake-play-together
    title: Frog and Snake Play Together
    translation: 青蛙和蛇一起玩
    level: medium
    source: African folk tale, Why Frog and Snake Never Play Together
    scenes: |
      @ savanna frog snake
      A little frog met a little snake on the path. | 小青蛙在路上遇见了小蛇。
      Neither had ever seen anything like the other. | 他们谁也没见过对方这样的动物。
      "Shall we play?" they both said at once. | 他们同时说：“一起玩好吗？”
      @ meadow frog heart snake
      Frog taught Snake to hop, and Snake taught Frog to slide. | 青蛙教蛇蹦跳，蛇教青蛙滑行。
      They laughed until the sun went down. | 他们一直笑到太阳下山。
      @ pond frog frog anger
      "Look what I can do!" said Frog at home. | 回到家，小青蛙说：“看我学会了什么！”
      "A snake taught you?" cried his mother. "Snakes eat frogs!" | 妈妈叫道：“是蛇教你的？蛇是吃青蛙的！”
      @ cave snake tears snake
      "You played with a frog?" said Snake's mother. "Next time, catch him!" | 蛇妈妈说：“你和青蛙玩？下次要抓住他！”
      The next morning, Snake called at Frog's door. | 第二天早上，小蛇来到青蛙家门口叫他。
      "I can't come out," said Frog. "My mother has told me things." | 青蛙说：“我不能出来，妈妈跟我说了一些事。”
      "So has mine," said Snake. | 小蛇说：“我妈妈也是。”
      @ river frog thought snake thought
      They never played together again. | 他们再也没有一起玩过。
      But both often sit in the sun, remembering that one good day. | 可他们都常常晒着太阳，想起那快乐的一天。
  - id: hat-of-two-colours
    title: The Hat of Two Colours
    translation: 两种颜色的帽子
    level: short
    source: Yoruba folk tale, Eshu's Cap
    scenes: |
      @ field african-farmer african-old-man african-man
      Two friends had fields across a road. | 两个朋友的田隔着一条路。
      A stranger walked between them. | 一个陌生人从中间走过。
      @ field african-farmer anger african-man anger
      "What a nice red hat!" said one. | 一个说：“那顶红帽子真好看！”
      "Red? It was white!" said the other. | 另一个说：“红的？明明是白的！”
      Soon they were ready to fight. | 他们很快就要打起来了。
      @ field african-farmer surprise african-old-man african-man
      The stranger came back and turned slowly round. | 陌生人走回来，慢慢转了一圈。
      His hat was half red and half white! | 他的帽子一半红，一半白！
      @ african-village african-farmer heart african-man
      "You were both right," he laughed. | 他笑着说：“你们都没说错。”
      "But neither of you crossed the road." | “可你们谁也没到路对面去看看。”
  - id: jackal-holds-up-rock
    title: Jackal Holds Up the Rock
    translation: 胡狼顶石头
    level: short
    source: South African folk tale, Jackal and the Falling Rock
    scenes: |
      @ mountain jackal surprise lion
      Lion caught Jackal under a big rock. | 狮子在一块大石头下堵住了胡狼。
      There was no way out. | 胡狼无路可逃。
      @ mountain jackal idea rock lion
      Jackal pushed his paws against the rock. | 胡狼用爪子顶住石头。
      "Help! It's falling on us!" he cried. | 他大叫：“救命！石头要砸下来啦！”
      "You're strong. Hold it up, quickly!" | “你力气大，快顶住！”
      Lion pushed with all his might. | 狮子使出全身力气顶住。
      "Don't move. I'll get a log." | “别动，我去找根木头来。”
      @ savanna jackal heart
      Jackal ran all the way home. | 胡狼一溜烟跑回了家。
      @ night-sky lion tears rock
      Lion held the rock all night. | 狮子顶了整整一夜。
      It had not moved for a thousand years. | 其实那石头一千年都没动过。
  - id: hare-and-water-hole
    title: Hare and the Water Hole
    translation: 兔子偷水
    level: medium
    source: South African folk tale, The Story of a Dam
    scenes: |
      @ savanna elephant lion hare zzz
      In a dry year, the animals dug a water hole together. | 一个旱年，动物们一起挖水塘。
      Only Hare would not help. | 只有兔子不肯帮忙。
      "No work, no water," they said, and Hyena stood guard. | 大家说：“不干活就没水喝。”他们派鬣狗看守。
      @ pond hare honey hyena
      Hare came along with a pot of honey. | 兔子抱着一罐蜂蜜来了。
      "It tastes best with your paws tied," he said. | 他说：“把爪子绑起来吃，味道最好。”
      Hyena let him tie them, and Hare had a long drink. | 鬣狗让他绑了，兔子就喝了个痛快。
      The next night, he tricked Lion in the same way. | 第二天夜里，他又这样骗了狮子。
      @ night-pond hare tortoise
      Then Tortoise covered her shell with sticky gum. | 后来，乌龟在壳上涂满了黏黏的树胶。
      She sat in the water, as still as a stone. | 她趴在水里，像石头一样一动不动。
      "No guard!" laughed Hare. "And here's a nice stone to stand on." | 兔子笑道：“没人看守！还有块好石头垫脚。”
      His front feet stuck, and then his back feet stuck. | 他的前脚粘住了，后脚也粘住了。
      @ savanna hare tears tortoise elephant
      In the morning, Tortoise walked home, wearing him like a hat. | 早上，乌龟像戴帽子一样顶着他走了回去。
      Hare dug the next water hole all by himself. | 下一个水塘，是兔子一个人挖的。
  - id: cow-tail-switch
    title: The Cow-Tail Switch
    translation: 牛尾拂尘
    level: long
    source: Liberian folk tale, The Cow-Tail Switch
    scenes: |
      @ african-village african-hunter african-woman african-boy
      A hunter went into the forest one morning and did not come back. | 一天早上，一个猎人走进森林，再也没有回来。
      His sons waited for a week, and then for a month. | 儿子们等了一个星期，又等了一个月。
      After a while, they stopped talking about him. | 渐渐地，他们不再提起他了。
      @ african-village african-woman baby african-man african-boy
      Then a new baby was born, and he grew old enough to speak. | 后来，家里添了个小弟弟，慢慢长到会说话了。
      His very first words were, "Where is my father?" | 他开口的第一句话就是：“我的爸爸在哪儿？”
      The big brothers looked at each other. | 哥哥们你看看我，我看看你。
      "Yes," they said. "Where is he? We should go and look." | 他们说：“是啊，他在哪儿？我们该去找找。”
      @ jungle african-man african-boy spear
      Deep in the forest, they found his spear and his bones. | 在森林深处，他们找到了父亲的长矛和遗骨。
      Luckily, each of the brothers knew one piece of magic. | 幸好，兄弟们每人都会一样法术。
      One put the bones together, and one covered them with a body. | 一个把骨头拼好，一个让骨头长出血肉。
      One gave him breath, and one gave him speech. | 一个让他呼吸，一个让他说话。
      @ jungle african-hunter sparkles african-man african-boy
      The hunter sat up and said, "Where did I put my spear?" | 猎人坐起来说：“我的长矛放哪儿了？”
      @ african-village african-hunter feast african-man african-boy
      Back at home, he made a beautiful switch from a cow's tail and some shells. | 回家以后，他用牛尾和贝壳做了一把漂亮的拂尘。
      "This is for the son who did most to bring me home," he said. | 他说：“谁为我回家出力最多，这个就给谁。”
      "That's me!" said one. "I did the bones!" | 一个说：“是我！骨头是我拼的！”
      "What good are bones without breath?" said another. | 另一个说：“不会喘气，光有骨头有什么用？”
      @ african-village african-hunter heart baby
      The hunter walked past them all and gave it to the baby. | 猎人从他们身边一一走过，把拂尘给了最小的孩子。
      And everyone knew that he was right. | 大家都明白，他做得对。
      For they say there that nobody is really gone until he is forgotten. | 因为那里的人常说，一个人只要还被记着，就没有真正离开。
  - id: why-dog-lives-with-people
    title: Why Dog Lives with People
    translation: 狗为什么和人住在一起
    level: short
    source: African folk tale, The Jackal and the Dog
    scenes: |
      @ night-forest dog jackal
      Dog and Jackal once lived together. | 从前，狗和胡狼住在一起。
      One night, they were very cold. | 一天夜里，他们冷极了。
      "People have fire. Get some," said Jackal. | 胡狼说：“人那里有火，你去取一点来。”
      @ night-village dog fire african-woman
      Dog crept into the village. | 狗悄悄溜进村子。
      The fire was lovely and warm. | 火边暖洋洋的，真舒服。
      A woman gave him a bone. | 一个女人给了他一根骨头。
      @ night-village dog zzz bone fire
      "I'll go back in a minute," he thought. | 他想：“我过一会儿就回去。”
      He is still there. | 他到现在还在那儿。
      @ night-sky jackal tears moon
      And every night, Jackal calls across the hills. | 每天夜里，胡狼都在山那边叫。
      "Dog! Where is that fire?" | “狗啊！火呢？”
  - id: only-water-at-feast
    title: Only Water at the Feast
    translation: 宴会上的清水
    level: short
    source: Cameroonian folk tale, The Chief's Feast
    scenes: |
      @ african-village african-king water-jar
      A chief planned a great party. | 酋长要办一场盛大的宴会。
      "Everyone must bring a pot of juice." | “每人都要带一罐果汁来。”
      @ african-village african-man idea pitcher
      "I'll just take water," thought one man. | 有个人想：“我就带水去吧。”
      "In that big jar, nobody will know." | “倒进那口大缸里，谁也不会知道。”
      @ african-village african-man african-woman water-jar african-farmer
      One by one, the guests emptied their pots. | 客人们一个个把罐子倒空。
      Then the chief filled every cup. | 然后，酋长给每个人都斟满一杯。
      @ african-village african-king surprise african-man african-woman
      They all drank, and nobody said a word. | 大家一喝，谁也不吭声了。
      It was only water! | 全是清水！
      Everyone had thought of the same trick. | 原来人人都打了同一个主意。
  - id: eagle-among-hens
    title: The Eagle Among the Hens
    translation: 鸡群里的鹰
    level: medium
    source: James Aggrey, The Parable of the Eagle
    scenes: |
      @ african-village african-farmer eagle hen
      A farmer found a baby eagle and put it with his hens. | 农夫捡到一只小鹰，把它和鸡养在一起。
      It grew up scratching for corn, just like them. | 它和鸡一样刨食吃，渐渐长大了。
      @ african-village african-old-man eagle african-farmer
      "That's an eagle," said a visitor. | 一位客人说：“那是一只鹰啊。”
      "Not any more," said the farmer. "It will never fly." | 农夫说：“早就不是了，它永远也不会飞。”
      The visitor held it up high. "You belong to the sky!" | 客人把它高高举起：“你是属于天空的！”
      But it saw the hens eating, and it jumped down. | 可它看见鸡在吃食，就跳了下去。
      @ african-village african-old-man hut eagle hen
      He tried from the roof, and the same thing happened. | 他爬上屋顶再试，还是一样。
      @ mountain african-old-man eagle sun
      Next morning, he carried it up a mountain in the dark. | 第二天天还没亮，他就带着它上了山。
      He turned its head towards the rising sun. | 他让它面朝初升的太阳。
      The bird began to shake, and slowly its great wings opened. | 那只鸟颤抖起来，巨大的翅膀慢慢张开了。
      @ sky eagle sun
      With one cry, it rose into the golden air. | 它长鸣一声，飞进了金色的天空。
      It never lived with the hens again. | 它再也没有回到鸡群里。
  - id: hyena-and-two-roads
    title: Hyena and the Two Roads
    translation: 鬣狗和两条路
    level: short
    source: East African folk tale, The Hyena and the Two Paths
    scenes: |
      @ savanna hyena heart
      Hyena smelled meat cooking. | 鬣狗闻到了烤肉的香味。
      He ran until the road split in two. | 他一路跑到了岔路口。
      @ road meat hyena question drumstick
      There was a party at each end! | 两条路的尽头都在办宴会！
      He ran left, then he ran right. | 他往左跑跑，又往右跑跑。
      "I know. I'll go to both!" | “有了，我两边都去！”
      @ road hyena dizzy
      His left legs took the left road. | 他的左腿走左边的路。
      His right legs took the right road. | 他的右腿走右边的路。
      Flop! He landed on his tummy. | 扑通！他肚皮着地趴下了。
      @ night-sky hyena tears bone
      When he got up, both parties were over. | 等他爬起来，两边的宴会都散了。
      And he still walks in a funny way. | 直到现在，他走起路来还是怪怪的。
  - id: why-cat-lives-with-woman
    title: Why Cat Lives with Woman
    translation: 猫找最强的朋友
    level: short
    source: Swahili folk tale, The Cat's Strongest Friend
    scenes: |
      @ savanna cat lion
      Cat wanted the strongest friend in the world. | 猫想找世上最强的朋友。
      First she lived with Lion. | 她先和狮子住在一起。
      @ savanna cat elephant
      But Elephant chased Lion away. | 可是大象赶跑了狮子。
      So she went with Elephant. | 她就跟了大象。
      Then Elephant ran from a man. | 后来，大象见了一个男人就逃。
      @ african-village cat african-hunter hut
      "He is the strongest!" said Cat. | 猫说：“他才是最强的！”
      She followed him home. | 她跟着他回了家。
      @ african-village african-woman anger african-hunter cat
      "Look at your dirty feet!" shouted his wife. | 他的妻子大喊：“看看你的脏脚！”
      The man ran straight out again. | 男人掉头就跑了出去。
      @ cottage african-woman cat heart
      Cat has stayed with the woman ever since. | 从那以后，猫就一直跟着女主人。
  - id: guinea-fowls-spots
    title: The Guinea Fowl's Spots
    translation: 珍珠鸡的斑点
    level: short
    source: African folk tale, How the Guinea Fowl Got Her Spots
    scenes: |
      @ savanna blackbird cow
      Guinea Fowl was once black all over. | 从前，珍珠鸡全身乌黑。
      Her best friend was Cow. | 她最好的朋友是奶牛。
      @ savanna cow blackbird lion dizzy
      One day, Lion crept up on Cow. | 一天，狮子悄悄靠近奶牛。
      The little bird kicked dust in his eyes. | 小鸟扬起尘土，迷住了他的眼睛。
      "I'll get you, black bird!" he roared. | 狮子吼道：“黑鸟，我饶不了你！”
      @ savanna cow milk-pail guinea-fowl
      Cow dipped her tail in some milk. | 奶牛用尾巴蘸了些牛奶。
      She shook white spots all over her friend. | 她把白点子洒满朋友全身。
      @ savanna lion question guinea-fowl
      "Have you seen a black bird?" asked Lion. | 狮子问：“你看见一只黑鸟了吗？”
      "She went that way," said Guinea Fowl. | 珍珠鸡说：“她往那边去了。”
